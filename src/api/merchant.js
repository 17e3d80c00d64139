import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import i18n from '../i18n';
import { accountKeys } from './account';
import { apiClient, uploadFile } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

const PROCESSOR_POLL_INTERVAL_MS = 3000;

export const merchantKeys = {
  bankAccount: ['merchant', 'bankAccount'],
  deletionBlockers: ['merchant', 'deletionBlockers'],
  emailLanguage: ['emailLanguage'],
  fees: ['fees'],
  processorStatus: ['merchant', 'processorStatus'],
  settlementCurrency: ['merchant', 'settlementCurrency'],
};

/** Returns a function that puts a `Merchant` response into the cached `/me`. */
function useStoreMerchant() {
  const queryClient = useQueryClient();
  return merchant =>
    queryClient.setQueryData(accountKeys.me, me => me && { ...me, merchant });
}

/** Resolves with `{logoError}`: a refused logo does not undo the business. */
export function useCreateMerchant() {
  const queryClient = useQueryClient();
  return useMutation({
    /** @param {Schemas['MerchantCreate'] & {logo: ?import('../hooks/useAdapters').PickedFile}} values */
    async mutationFn({ logo, ...body }) {
      await apiClient.post('/merchant', body);
      try {
        if (logo) {
          await uploadFile('/merchant/logo', logo, { method: 'put' });
        }
        return { logoError: null };
      } catch (logoError) {
        return { logoError };
      }
    },
    // After a lost response the business may exist, and `/me` then leads to Home.
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: accountKeys.me }),
  });
}

export function useUpdateMerchant() {
  return useMutation({
    /** @param {Schemas['MerchantUpdate']} body */
    mutationFn: body => apiClient.patch('/merchant', body),
    onSuccess: useStoreMerchant(),
  });
}

/** `mutate(file)` replaces the logo, and `mutate(null)` removes it. */
export function useReplaceLogo() {
  return useMutation({
    mutationFn: file =>
      file
        ? uploadFile('/merchant/logo', file, { method: 'put' })
        : apiClient.delete('/merchant/logo'),
    onSuccess: useStoreMerchant(),
  });
}

export function useUpdateProfile() {
  return useMutation({
    /** @param {Schemas['ProfileUpdate']} body */
    mutationFn: body => apiClient.patch('/me', body),
  });
}

/**
 * Stores the app's language for the member's emails, once per launch. As a query it waits for the
 * network, so the language can be changed offline.
 */
export function useEmailLanguageSync() {
  useQuery({
    queryKey: merchantKeys.emailLanguage,
    queryFn: () => apiClient.patch('/me', { language: i18n.language }),
    staleTime: Infinity,
    meta: { isTransient: true, isStatic: true },
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['SettlementCurrency']>} */
export function useSettlementCurrency() {
  return useQuery({
    queryKey: merchantKeys.settlementCurrency,
    queryFn: () => apiClient.get('/merchant/settlement-currency'),
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['FeeSchedule']>} */
export function useFeeSchedule() {
  return useQuery({
    queryKey: merchantKeys.fees,
    queryFn: () => apiClient.get('/fees'),
  });
}

/** @returns {import('@tanstack/react-query').UseMutationResult<Schemas['ConnectSession']>} */
export function useStartProcessorConnect() {
  return useMutation({
    mutationFn: () => apiClient.post('/merchant/processor/connect'),
  });
}

/**
 * Reads the status from the processor, and polls while it is pending.
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Merchant']['processorStatus']>}
 */
export function useProcessorStatus() {
  const storeMerchant = useStoreMerchant();
  return useQuery({
    queryKey: merchantKeys.processorStatus,
    async queryFn() {
      const merchant = await apiClient.post('/merchant/processor/sync');
      storeMerchant(merchant);
      return merchant.processorStatus;
    },
    refetchInterval: ({ state }) =>
      state.data === 'pending' ? PROCESSOR_POLL_INTERVAL_MS : false,
    gcTime: 0,
    meta: { isTransient: true },
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['BankAccountStatus']>} */
export function useBankAccount() {
  return useQuery({
    queryKey: merchantKeys.bankAccount,
    queryFn: () => apiClient.get('/merchant/bank-account'),
  });
}

export function useValidateBankDetails() {
  return useMutation({
    /** @param {Schemas['BankDetails']} body */
    mutationFn: body => apiClient.post('/merchant/bank-account/validate', body),
  });
}

export function useChangeBankAccount() {
  return useMutation({
    /** @param {Schemas['BankAccountChange']} body */
    mutationFn: body => apiClient.put('/merchant/bank-account', body),
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['DeletionBlockers']>} */
export function useDeletionBlockers() {
  return useQuery({
    queryKey: merchantKeys.deletionBlockers,
    queryFn: () => apiClient.get('/merchant/deletion-blockers'),
    gcTime: 0,
    meta: { isTransient: true },
  });
}

export function useDeleteMerchant() {
  return useMutation({
    /** @param {Schemas['Confirmation']} body */
    mutationFn: body => apiClient.post('/merchant/delete', body),
  });
}

export function useDeleteLogin() {
  return useMutation({ mutationFn: () => apiClient.delete('/me') });
}
