import { useMutation, useQuery } from '@tanstack/react-query';

import { apiClient } from './client';
import { POLL_INTERVAL_MS } from './transactions';

/** @typedef {import('./schema').paths['/transactions/{transaction_id}/receipts']['get']['responses'][200]['content']['application/json']} ReceiptList */

export const receiptKeys = {
  list: transactionId => ['receipts', transactionId],
};

/**
 * Polls while a receipt is queued. `data.url` is the receipt's public page.
 * @returns {import('@tanstack/react-query').UseQueryResult<ReceiptList>}
 */
export function useReceipts(transactionId) {
  return useQuery({
    queryKey: receiptKeys.list(transactionId),
    queryFn: () => apiClient.get(`/transactions/${transactionId}/receipts`),
    refetchInterval: ({ state }) =>
      state.data?.items.some(receipt => receipt.status === 'queued')
        ? POLL_INTERVAL_MS
        : false,
  });
}

/** `mutate({toEmail})` queues a receipt. */
export function useSendReceipt(transactionId) {
  return useMutation({
    mutationFn: body =>
      apiClient.post(`/transactions/${transactionId}/receipts`, body),
  });
}
