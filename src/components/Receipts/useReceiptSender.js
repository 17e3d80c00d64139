import { useTranslation } from 'react-i18next';

import { useSendReceipt } from '../../api/receipts';
import { isolateLeftToRight } from '../../utils/bidi';
import { showToast } from '../Toast';

/** `sendReceipt(toEmail)` queues a receipt and says so, or rejects with an ApiError. */
export function useReceiptSender(transactionId) {
  const { t } = useTranslation('receipts');
  const mutation = useSendReceipt(transactionId);

  async function sendReceipt(toEmail) {
    await mutation.mutateAsync({ toEmail });
    showToast(t('queuedToast', { email: isolateLeftToRight(toEmail) }));
  }

  return { sendReceipt, isSending: mutation.isPending };
}
