import { useQuery } from '@tanstack/react-query';

import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']['Currency']} Currency */

/** @returns {import('@tanstack/react-query').UseQueryResult<Currency[]>} */
export function useCurrencies(options) {
  return useQuery({
    queryKey: ['currencies'],
    queryFn: async () => (await apiClient.get('/currencies')).items,
    refetchOnMount: false,
    refetchOnWindowFocus: false,
    meta: { isStatic: true },
    ...options,
  });
}
