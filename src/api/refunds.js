import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAccount } from './account';
import { apiClient, buildIdempotencyConfig } from './client';
import { usePagedQuery } from './pagedQuery';
import { createRefundStorage } from './refundStorage';
import { POLL_INTERVAL_MS } from './transactions';

/** @typedef {import('./schema').components['schemas']['Refund']} Refund */

/**
 * A refund that the user has confirmed. It is stored until the server has answered it.
 * @typedef {{idempotencyKey: string, body: import('./schema').components['schemas']['RefundCreate']}} RefundRequest
 */

export const refundKeys = {
  list: transactionId => ['refunds', 'list', transactionId],
  unconfirmed: transactionId => ['refunds', 'unconfirmed', transactionId],
};

/** Whether the server has refused the request itself, so that no refund exists for its key. */
export function isRefundRefusal(error) {
  return [400, 403, 404, 422].includes(error.status);
}

/**
 * Stores `request`, then sends it. While an earlier request of the member for the transaction is
 * unanswered, that one is sent instead, so that a retry never refunds twice.
 *
 * @param {RefundRequest} request
 * @returns {Promise<Refund>}
 */
export async function sendRefundRequest(memberId, transactionId, request) {
  const storage = createRefundStorage(memberId, transactionId);
  const sentRequest = (await storage.loadRequest()) ?? request;
  await storage.saveRequest(sentRequest);
  try {
    const refund = await apiClient.post(
      `/transactions/${transactionId}/refunds`,
      sentRequest.body,
      buildIdempotencyConfig(sentRequest.idempotencyKey),
    );
    await storage.removeRequest();
    return refund;
  } catch (error) {
    if (isRefundRefusal(error)) {
      await storage.removeRequest();
    }
    throw error;
  }
}

/** `mutate(request)` sends a RefundRequest. */
export function useSendRefund(transactionId, options) {
  const { member } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: request => sendRefundRequest(member.id, transactionId, request),
    // After an error the stored request has changed, and the refundable amount may have.
    onError: () => {
      queryClient.invalidateQueries({ queryKey: ['refunds'] });
      queryClient.invalidateQueries({ queryKey: ['transactions'] });
    },
    ...options,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<?RefundRequest>} */
export function useUnconfirmedRefund(transactionId) {
  const { member } = useAccount();
  return useQuery({
    queryKey: refundKeys.unconfirmed(transactionId),
    queryFn: () => createRefundStorage(member.id, transactionId).loadRequest(),
    networkMode: 'always',
    gcTime: 0,
    meta: { isTransient: true },
  });
}

/**
 * Polls while a refund is pending.
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Refund[]>}
 */
export function useRefunds(transactionId) {
  const hasPendingRefund = page =>
    page.items.some(refund => refund.state === 'pending');
  return usePagedQuery({
    queryKey: refundKeys.list(transactionId),
    url: `/transactions/${transactionId}/refunds`,
    refetchInterval: ({ state }) =>
      state.data?.pages.some(hasPendingRefund) ? POLL_INTERVAL_MS : false,
  });
}
