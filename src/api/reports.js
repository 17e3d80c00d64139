import { useMutation, useQuery } from '@tanstack/react-query';

import { useAdapters } from '../hooks/useAdapters';
import { useDates } from '../hooks/useDates';
import { apiClient, shareApiFile } from './client';

/** @typedef {import('./schema').components['schemas']['ReportTotals']} ReportTotals */
/** @typedef {import('./schema').components['schemas']['ReportSummary']} ReportSummary */

const PENDING_COST_POLL_INTERVAL_MS = 15000;

export const reportKeys = {
  totals: params => ['reports', 'totals', params],
  summary: params => ['reports', 'summary', params],
};

/** @returns {import('@tanstack/react-query').UseQueryResult<ReportTotals>} */
export function useTotals(params, options) {
  return useQuery({
    queryKey: reportKeys.totals(params),
    queryFn: () => apiClient.get('/transactions/totals', { params }),
    refetchInterval: ({ state }) =>
      state.data?.pendingCount > 0 ? PENDING_COST_POLL_INTERVAL_MS : false,
    ...(params.q && { meta: { isTransient: true }, gcTime: 60000 }),
    ...options,
  });
}

/** Today's totals of one store, or without `storeId` of all the member's stores. */
export function useTodayTotal(storeId) {
  const today = useDates().getToday();
  return useTotals(
    { from: today, to: today, storeId: storeId ?? undefined },
    { refetchInterval: false },
  );
}

/** @returns {import('@tanstack/react-query').UseQueryResult<ReportSummary>} */
export function useSummary(params) {
  return useQuery({
    queryKey: reportKeys.summary(params),
    queryFn: () => apiClient.get('/transactions/summary', { params }),
  });
}

/** Shares the CSV file of a filter: `mutate(params)`. */
export function useExportTransactions() {
  const { share } = useAdapters();
  return useMutation({
    mutationFn: (params = {}) => {
      const nameParts = ['transactions', params.from, params.to];
      return shareApiFile(share, {
        url: '/transactions/export',
        params,
        fileName: `${nameParts.filter(Boolean).join('_')}.csv`,
        mimeType: 'text/csv',
      });
    },
  });
}
