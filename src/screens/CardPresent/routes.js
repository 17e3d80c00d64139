import { KeyCardScreen } from './KeyCardScreen';
import { ScanCardScreen } from './ScanCardScreen';
import { TapToPayScreen } from './TapToPayScreen';

export const screens = {
  KeyCard: KeyCardScreen,
  ScanCard: ScanCardScreen,
  TapToPay: TapToPayScreen,
};
