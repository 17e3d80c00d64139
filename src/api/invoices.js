import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '../hooks/useAdapters';
import { apiClient, shareApiFile, uploadFile } from './client';

/** @typedef {import('./schema').components['schemas']['Invoice']} Invoice */
/** @typedef {import('./schema').components['schemas']['InvoiceTotals']} InvoiceTotals */
/** @typedef {import('./schema').components['schemas']['RecurrenceDates']} RecurrenceDates */

export const invoiceKeys = {
  detail: id => ['invoices', 'detail', id],
  totals: ['invoices', 'totals'],
  recurrenceDates: schedule => ['invoices', 'recurrenceDates', schedule],
};

/** @returns {import('@tanstack/react-query').UseQueryResult<Invoice>} */
export function useInvoice(id, options) {
  return useQuery({
    queryKey: invoiceKeys.detail(id),
    queryFn: () => apiClient.get(`/invoices/${id}`),
    ...options,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<InvoiceTotals>} */
export function useInvoiceTotals(options) {
  return useQuery({
    queryKey: invoiceKeys.totals,
    queryFn: () => apiClient.get('/invoices/totals'),
    ...options,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<RecurrenceDates>} */
export function useRecurrenceDates(schedule, options) {
  return useQuery({
    queryKey: invoiceKeys.recurrenceDates(schedule),
    queryFn: () =>
      apiClient.get('/invoices/recurrence-dates', { params: schedule }),
    meta: { isTransient: true },
    gcTime: 60000,
    ...options,
  });
}

/** A mutation whose response is the invoice, so that its detail is current at once. */
function useInvoiceMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: invoice =>
      queryClient.setQueryData(invoiceKeys.detail(invoice.id), invoice),
  });
}

export function useUpdateInvoice() {
  return useInvoiceMutation(({ id, ...body }) =>
    apiClient.put(`/invoices/${id}`, body),
  );
}

/** `mutate(id)` */
export function useSendInvoice() {
  return useInvoiceMutation(id => apiClient.post(`/invoices/${id}/send`));
}

/** `mutate(id)` */
export function useResendInvoice() {
  return useInvoiceMutation(id => apiClient.post(`/invoices/${id}/resend`));
}

/** `mutate(id)` */
export function useVoidInvoice() {
  return useInvoiceMutation(id => apiClient.post(`/invoices/${id}/void`));
}

export function useMarkInvoicePaid() {
  return useInvoiceMutation(({ id, method }) =>
    apiClient.post(`/invoices/${id}/mark-paid`, { method }),
  );
}

/** `mutate(id)` */
export function useMarkInvoiceUnpaid() {
  return useInvoiceMutation(id =>
    apiClient.post(`/invoices/${id}/mark-unpaid`),
  );
}

/** `mutate(id)` */
export function useDeleteInvoice() {
  return useMutation({ mutationFn: id => apiClient.delete(`/invoices/${id}`) });
}

/** A retry with the same `attachmentId` stores the file once. */
export function useUploadAttachment() {
  return useMutation({
    mutationFn: ({ invoiceId, attachmentId, file, onProgress }) =>
      uploadFile(
        `/invoices/${invoiceId}/attachments?id=${attachmentId}`,
        file,
        { onProgress },
      ),
  });
}

export function useShareAttachment(invoiceId) {
  const { share } = useAdapters();
  return useMutation({
    /** @param {Invoice['attachments'][number]} attachment */
    mutationFn: ({ id, fileName, mime }) =>
      shareApiFile(share, {
        url: `/invoices/${invoiceId}/attachments/${id}`,
        fileName,
        mimeType: mime,
      }),
  });
}
