import { useMutation, useQuery } from '@tanstack/react-query';

import { apiClient } from './client';
import { usePagedQuery } from './pagedQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const customerKeys = {
  list: params => ['customers', 'list', params],
  detail: id => ['customers', 'detail', id],
};

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['Customer'][]>} */
export function useCustomers(search = '') {
  const params = search ? { q: search } : {};
  return usePagedQuery({
    queryKey: customerKeys.list(params),
    url: '/customers',
    params,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['CustomerDetail']>} */
export function useCustomer(id) {
  return useQuery({
    queryKey: customerKeys.detail(id),
    queryFn: () => apiClient.get(`/customers/${id}`),
    enabled: Boolean(id),
  });
}

/** Changes the customer `id`, or without one adds a customer. */
export function useSaveCustomer(id) {
  return useMutation({
    /** @param {Schemas['CustomerCreate']} body */
    mutationFn: body =>
      id
        ? apiClient.patch(`/customers/${id}`, body)
        : apiClient.post('/customers', body),
  });
}

export function useDeleteCustomer() {
  return useMutation({
    mutationFn: id => apiClient.delete(`/customers/${id}`),
  });
}
