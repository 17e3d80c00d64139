import { PaymentScreen } from './payment/PaymentScreen';

export const screens = {
  Payment: { component: PaymentScreen, options: { animation: 'fade' } },
};

export { PaymentWatcher as BackgroundTask } from './tracking/PaymentWatcher';
