import { useTranslation } from 'react-i18next';

import { SectionLabel } from '../../../components/AppText';
import { RowGroup } from '../../../components/Card';
import { useDocumentPayments } from '../../../components/Documents/useDocumentPayments';
import { ShowMoreButton } from '../../../components/ShowMoreButton';
import { StaleDataBanner } from '../../../components/StateViews';
import { TransactionRow } from '../../../components/TransactionRow';

/** Every attempt to pay `invoice` online. Empty until there is one. */
export function InvoicePayments({ invoice }) {
  const { t } = useTranslation('invoices');
  const query = useDocumentPayments(invoice);

  if (!query.data?.length) {
    return <StaleDataBanner query={query} />;
  }
  return (
    <>
      <SectionLabel role="heading">{t('detail.payments')}</SectionLabel>
      <RowGroup>
        {query.data.map(transaction => (
          <TransactionRow
            key={transaction.id}
            transaction={transaction}
            showsDate
          />
        ))}
        {query.hasNextPage && (
          <ShowMoreButton query={query} title={t('detail.morePayments')} />
        )}
      </RowGroup>
    </>
  );
}
