import { SummaryScreen } from './SummaryScreen';
import { TransactionDetailScreen } from './TransactionDetailScreen';

export const screens = {
  TransactionDetail: TransactionDetailScreen,
  TransactionSummary: SummaryScreen,
};
