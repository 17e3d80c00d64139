import { useQuery } from '@tanstack/react-query';

import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const quoteKeys = { detail: pricing => ['quotes', pricing] };

/**
 * @param {Schemas['QuoteRequest']} pricing
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Quote']>}
 */
export function useQuote(pricing) {
  return useQuery({
    queryKey: quoteKeys.detail(pricing),
    queryFn: () => apiClient.post('/quotes', pricing),
    gcTime: 60000,
    meta: { isTransient: true },
  });
}
