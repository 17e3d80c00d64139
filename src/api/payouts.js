import { useQuery } from '@tanstack/react-query';

import { apiClient } from './client';
import { usePagedQuery } from './pagedQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const payoutKeys = {
  list: ['payouts', 'list'],
  summary: ['payouts', 'summary'],
  detail: id => ['payouts', 'detail', id],
  entries: id => ['payouts', 'entries', id],
};

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['Payout'][]>} */
export function usePayouts() {
  return usePagedQuery({ queryKey: payoutKeys.list, url: '/payouts' });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['PayoutSummary']>} */
export function usePayoutSummary() {
  return useQuery({
    queryKey: payoutKeys.summary,
    queryFn: () => apiClient.get('/payouts/summary'),
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['PayoutDetail']>} */
export function usePayout(id) {
  return useQuery({
    queryKey: payoutKeys.detail(id),
    queryFn: () => apiClient.get(`/payouts/${id}`),
  });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['PayoutEntry'][]>} */
export function usePayoutEntries(id) {
  return usePagedQuery({
    queryKey: payoutKeys.entries(id),
    url: `/payouts/${id}/entries`,
  });
}
