import { useTranslation } from 'react-i18next';

import { StatusPill } from '../../components/StatusPill';
import { PAYABLE_STATE_TONES } from '../../constants/payments';
import { isTemplate } from '../../utils/invoiceText';

/** The state of an invoice. A started series reads "Active" or "Ended", as it is never paid. */
export function InvoiceStatePill({ invoice }) {
  const { t } = useTranslation('invoices');
  const { state, nextIssueDate } = invoice;
  if (isTemplate(invoice) && state !== 'draft') {
    return nextIssueDate ? (
      <StatusPill title={t('series.active')} tone="info" />
    ) : (
      <StatusPill title={t('series.ended')} tone="neutral" />
    );
  }
  return (
    <StatusPill
      title={t(`payableStates.${state}`)}
      tone={PAYABLE_STATE_TONES[state]}
    />
  );
}
