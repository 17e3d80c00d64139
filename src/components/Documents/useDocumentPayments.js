import { useEffect } from 'react';

import { useTransactions } from '../../api/transactions';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

const PAGE_SIZE = 5;

/** The paged query of every attempt to pay a link or an invoice. */
export function useDocumentPayments({ id, state, paymentCount }, options) {
  const query = useTransactions({ sourceId: id, limit: PAGE_SIZE }, options);
  const { refetch } = query;
  useRefetchOnFocus(refetch);
  // The payment that closes a document also ends any polling.
  useEffect(() => {
    refetch();
  }, [state, paymentCount, refetch]);
  return query;
}
