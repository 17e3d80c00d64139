import { useMutation } from '@tanstack/react-query';

import { useAdapters } from '../hooks/useAdapters';
import { shareApiFile } from './client';
import { usePagedQuery } from './pagedQuery';

/** @typedef {import('./schema').components['schemas']['TaxDocument']} TaxDocument */

export const taxDocumentKeys = { list: params => ['taxDocuments', params] };

/** @param {{payableId?: string, transactionId?: string}} params */
export function useTaxDocuments(params) {
  return usePagedQuery({
    queryKey: taxDocumentKeys.list(params),
    url: '/tax-documents',
    params,
  });
}

export function useShareTaxDocument() {
  const { share } = useAdapters();
  return useMutation({
    /** @param {TaxDocument} document */
    mutationFn: ({ id, fileName }) =>
      shareApiFile(share, {
        url: `/tax-documents/${id}/pdf`,
        fileName,
        mimeType: 'application/pdf',
      }),
  });
}
