import { useMutation } from '@tanstack/react-query';

import { apiClient } from './client';
import { usePagedQuery } from './pagedQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const teamKeys = { members: ['members'] };

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['Member'][]>} */
export function useMembers(options) {
  return usePagedQuery({
    queryKey: teamKeys.members,
    url: '/members',
    params: { limit: 100 },
    ...options,
  });
}

export function useInviteMember() {
  return useMutation({
    /** @param {Schemas['Invitation']} body */
    mutationFn: body => apiClient.post('/members', body),
  });
}

export function useUpdateMember(id) {
  return useMutation({
    /** @param {Schemas['MemberUpdate']} body */
    mutationFn: body => apiClient.patch(`/members/${id}`, body),
  });
}

export function useResendInvitation(id) {
  return useMutation({
    mutationFn: () => apiClient.post(`/members/${id}/resend`),
  });
}

/** Also revokes an invitation. */
export function useRemoveMember(id) {
  return useMutation({ mutationFn: () => apiClient.delete(`/members/${id}`) });
}

export function useLeaveBusiness() {
  return useMutation({ mutationFn: () => apiClient.post('/members/me/leave') });
}

/** Renames the store `id`, or without one adds a store. `useAccount` lists the stores. */
export function useSaveStore(id) {
  return useMutation({
    /** @param {Schemas['StoreInput']} body */
    mutationFn: body =>
      id
        ? apiClient.patch(`/stores/${id}`, body)
        : apiClient.post('/stores', body),
  });
}
