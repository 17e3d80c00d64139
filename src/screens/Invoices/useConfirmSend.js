import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/ConfirmDialog';
import { useDates } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import { isolateLeftToRight } from '../../utils/bidi';
import { isTemplate } from '../../utils/invoiceText';

function getMessageKey(invoice, today) {
  if (!isTemplate(invoice)) {
    return invoice.dueDate < today ? 'overdueMessage' : 'message';
  }
  if (invoice.issueDate === today) {
    return 'seriesTodayMessage';
  }
  return invoice.issueDate < today ? 'seriesPastMessage' : 'seriesLaterMessage';
}

/**
 * Returns `confirmSend(invoice)`, which resolves with the user's answer. `invoice` needs
 * `amountMinor`, `currency`, `recipientEmail`, `issueDate`, `dueDate` and `recurrence`.
 */
export function useConfirmSend() {
  const { t } = useTranslation('invoices');
  const confirm = useConfirm();
  const dates = useDates();
  const { formatMoney } = useMoney();

  return invoice =>
    confirm({
      icon: isTemplate(invoice) ? 'autorenew' : 'send-outline',
      title: t(isTemplate(invoice) ? 'send.seriesTitle' : 'send.title'),
      message: t(`send.${getMessageKey(invoice, dates.getToday())}`, {
        amount: formatMoney(invoice.amountMinor, invoice.currency),
        email: isolateLeftToRight(invoice.recipientEmail),
        date: dates.formatDate(invoice.issueDate),
      }),
      confirmLabel: t(isTemplate(invoice) ? 'send.start' : 'send.confirm'),
    });
}
