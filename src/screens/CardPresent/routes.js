import { KeyCardScreen } from './KeyCardScreen';
import { TapToPayScreen } from './TapToPayScreen';

export const screens = { KeyCard: KeyCardScreen, TapToPay: TapToPayScreen };
