import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient, uploadFile } from './client';
import { usePagedQuery } from './pagedQuery';
import { invalidateServerData } from './queryCache';

/** @typedef {import('./schema').components['schemas']} Schemas */

// Keeps a request well below the API's limit of 256 KB and its timeout.
const CONTACT_BATCH_SIZE = 200;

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

/** @returns {Promise<Schemas['ImportReport']>} */
async function importContacts(contacts, onProgress) {
  const total = { addedCount: 0, mergedCount: 0, skippedRows: [] };
  for (let start = 0; start < contacts.length; start += CONTACT_BATCH_SIZE) {
    onProgress(start / contacts.length);
    const report = await apiClient.post('/customers/import-contacts', {
      contacts: contacts
        .slice(start, start + CONTACT_BATCH_SIZE)
        .map(({ name, emails, phones }) => ({ name, emails, phones })),
    });
    total.addedCount += report.addedCount;
    total.mergedCount += report.mergedCount;
    for (const row of report.skippedRows) {
      total.skippedRows.push({ ...row, rowNumber: start + row.rowNumber });
    }
  }
  return total;
}

/** Imports `{file}`, a CSV file, or `{contacts}` of the device. `onProgress` receives 0 to 1. */
export function useImportCustomers(onProgress) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ file, contacts }) =>
      file
        ? uploadFile('/customers/import', file, { onProgress })
        : importContacts(contacts, onProgress),
    // An interrupted import may have added some of its rows.
    onError: () => {
      invalidateServerData(queryClient);
    },
  });
}
