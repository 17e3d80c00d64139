import { useQuery } from '@tanstack/react-query';

import { apiClient } from './client';
import { usePagedQuery } from './pagedQuery';

/** @typedef {import('./schema').components['schemas']['TransactionRow']} TransactionRow */
/** @typedef {import('./schema').components['schemas']['TransactionDetail']} TransactionDetail */
/** @typedef {import('./schema').paths['/transactions']['get']['parameters']['query']} TransactionParams */

export const POLL_INTERVAL_MS = 3000;

export const transactionKeys = {
  list: params => ['transactions', 'list', params],
  // Without the dates, so that the cached list is still found offline on a later day.
  recent: params => [
    'transactions',
    'recent',
    { ...params, from: null, to: null },
  ],
  details: ['transactions', 'detail'],
  detail: id => [...transactionKeys.details, id],
};

/** The ids of the transactions that were opened in this session. */
export function listOpenedTransactionIds(queryClient) {
  return queryClient
    .getQueriesData({ queryKey: transactionKeys.details })
    .map(([queryKey]) => queryKey[transactionKeys.details.length]);
}

/**
 * @param {TransactionParams} [params]
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult<TransactionRow[]>}
 */
export function useTransactions(params = {}, options) {
  return usePagedQuery({
    queryKey: transactionKeys.list(params),
    url: '/transactions',
    params,
    ...options,
  });
}

/** Whether the outcome, the network cost or a refund of `transaction` is still to arrive. */
function isAwaitingProcessor(transaction) {
  if (!transaction.capturedAt) {
    return transaction.state !== 'failed';
  }
  const { amountMinor, refundedMinor, refundableMinor, netMinor } = transaction;
  return netMinor === null || refundedMinor + refundableMinor < amountMinor;
}

/**
 * Polls while the processor has more to report.
 * @returns {import('@tanstack/react-query').UseQueryResult<TransactionDetail>}
 */
export function useTransaction(id) {
  return useQuery({
    queryKey: transactionKeys.detail(id),
    queryFn: () => apiClient.get(`/transactions/${id}`),
    refetchInterval: ({ state }) =>
      state.data && isAwaitingProcessor(state.data) ? POLL_INTERVAL_MS : false,
  });
}
