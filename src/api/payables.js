import { useQuery } from '@tanstack/react-query';

import { apiClient } from './client';
import { usePagedQuery } from './pagedQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./schema').paths['/payables']['get']['parameters']['query']} PayableParams */

const RECENT_PAYMENTS_INTERVAL_MS = 10000;

export const payableKeys = {
  list: params => ['payables', 'list', params],
  recentPayments: ['payables', 'recentPayments'],
};

/**
 * @param {PayableParams} params
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['PayableRow'][]>}
 */
export function usePayables(params) {
  return usePagedQuery({
    queryKey: payableKeys.list(params),
    url: '/payables',
    params,
  });
}

/**
 * Polls the latest payments of links and invoices while the app is in the foreground.
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['TransactionSummary'][]>}
 */
export function useRecentPayments() {
  return useQuery({
    queryKey: payableKeys.recentPayments,
    queryFn: async () =>
      (await apiClient.get('/payables/recent-payments')).items,
    refetchInterval: RECENT_PAYMENTS_INTERVAL_MS,
    meta: { isTransient: true, isStatic: true },
  });
}
