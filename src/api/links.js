import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const linkKeys = { detail: id => ['links', 'detail', id] };

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Link']>} */
export function useLink(id, options) {
  return useQuery({
    queryKey: linkKeys.detail(id),
    queryFn: () => apiClient.get(`/links/${id}`),
    ...options,
  });
}

/** Returns a function that stores a link from a response, so that its detail is current at once. */
export function useCacheLink() {
  const queryClient = useQueryClient();
  return link => {
    queryClient.setQueryData(linkKeys.detail(link.id), link);
  };
}

export function useUpdateLink(id) {
  return useMutation({
    /** @param {Schemas['LinkUpdate']} body */
    mutationFn: body => apiClient.put(`/links/${id}`, body),
    onSuccess: useCacheLink(),
  });
}

/** `mutate(id)` */
export function useVoidLink() {
  return useMutation({
    mutationFn: id => apiClient.post(`/links/${id}/void`),
    onSuccess: useCacheLink(),
  });
}

/** Resolves with `{url}`, the customer's page for fields that are not saved yet. */
export function useCreateLinkPreview() {
  return useMutation({
    /** @param {Schemas['LinkInput']} body */
    mutationFn: body => apiClient.post('/link-previews', body),
  });
}
