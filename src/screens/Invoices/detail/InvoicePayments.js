import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useTransactions } from '../../../api/transactions';
import { SectionLabel } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { StaleDataBanner } from '../../../components/StateViews';
import { TransactionRow } from '../../../components/TransactionRow';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';

const PAGE_SIZE = 5;

/** Every attempt to pay `invoice` online. Empty until there is one. */
export function InvoicePayments({ invoice }) {
  const { t } = useTranslation('invoices');
  const query = useTransactions({ sourceId: invoice.id, limit: PAGE_SIZE });
  const { refetch } = query;
  useRefetchOnFocus(refetch);
  useEffect(() => {
    refetch({ cancelRefetch: false });
  }, [invoice.state, refetch]);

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
          <Button
            variant="text"
            title={t('detail.morePayments')}
            isLoading={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        )}
      </RowGroup>
    </>
  );
}
