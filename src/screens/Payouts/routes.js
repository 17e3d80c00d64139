import { BankAccountEditorScreen } from './BankAccountEditorScreen';
import { BankAccountScreen } from './BankAccountScreen';
import { PayoutDetailScreen } from './PayoutDetailScreen';
import { PayoutsScreen } from './PayoutsScreen';

export const screens = {
  BankAccount: BankAccountScreen,
  BankAccountEditor: BankAccountEditorScreen,
  PayoutDetail: PayoutDetailScreen,
  Payouts: PayoutsScreen,
};
