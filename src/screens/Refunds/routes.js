import { RefundScreen } from './RefundScreen';

export const screens = { Refund: RefundScreen };
