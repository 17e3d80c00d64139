import { useTranslation } from 'react-i18next';

import { useAccount } from '../../api/account';
import { useReceipts } from '../../api/receipts';
import { useAdapters } from '../../hooks/useAdapters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMoney } from '../../hooks/useMoney';
import { showErrorToast } from '../Toast';

/** Opens the share sheet with the receipt page of a captured `transaction`. */
export function useShareReceipt(transaction) {
  const { t } = useTranslation('receipts');
  const { share } = useAdapters();
  const { merchant } = useAccount();
  const { formatMoney } = useMoney();
  const isOnline = useIsOnline();
  const receipts = useReceipts(transaction.id);

  async function shareReceipt() {
    try {
      const { url } =
        receipts.data ?? (await receipts.refetch({ throwOnError: true })).data;
      const amount = formatMoney(transaction.amountMinor, transaction.currency);
      await share.shareText({
        title: t('shareTitle', { merchant: merchant.name }),
        message: t('shareMessage', { merchant: merchant.name, amount, url }),
      });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return { shareReceipt, canShare: isOnline || Boolean(receipts.data) };
}
