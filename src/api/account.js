import { useQuery } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']['Me']} Me */

export const accountKeys = { me: ['me'] };

/** @returns {import('@tanstack/react-query').UseQueryResult<Me>} */
export function useMe() {
  return useQuery({
    queryKey: accountKeys.me,
    queryFn: () => apiClient.get('/me'),
  });
}

/** RootNavigator provides the loaded `Me`, so a screen unmounts before its member turns null. */
export const AccountContext = createContext(null);

/** @returns {Me & {can(permission: Me['permissions'][number]): boolean, canTakePayments: boolean}} */
export function useAccount() {
  const me = useContext(AccountContext);
  return {
    ...me,
    can: permission => me.permissions.includes(permission),
    canTakePayments: me.merchant?.processorStatus === 'enabled',
  };
}
