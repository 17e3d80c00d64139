import { useMutation } from '@tanstack/react-query';

import { apiClient } from './client';
import { clearSession, getSession, saveSession } from './session';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function useRequestCode() {
  return useMutation({
    /** @param {Schemas['CodeRequest']} body */
    mutationFn: body => apiClient.post('/auth/request-code', body),
  });
}

export function useVerifyCode() {
  return useMutation({
    /** @param {Schemas['CodeVerification']} body */
    mutationFn: async body =>
      saveSession(await apiClient.post('/auth/verify', body)),
  });
}

export function useRequestConfirmationCode() {
  return useMutation({
    mutationFn: () => apiClient.post('/auth/request-confirmation-code'),
  });
}

/** Signs out at once. Offline, the refresh token is erased here and expires on the server. */
export async function signOut() {
  const { refreshToken } = getSession();
  await clearSession();
  await Promise.allSettled([
    apiClient.post('/auth/sign-out', { refreshToken }),
  ]);
}
