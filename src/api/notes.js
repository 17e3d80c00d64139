import { useMutation } from '@tanstack/react-query';

import { apiClient } from './client';
import { usePagedQuery } from './pagedQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {{transactionId: string} | {payableId: string}} NoteSubject */

const PAGE_SIZE = 20;

export const noteKeys = {
  list: ({ transactionId, payableId }) => ['notes', transactionId ?? payableId],
};

function getNotesUrl({ transactionId, payableId }) {
  return transactionId
    ? `/transactions/${transactionId}/notes`
    : `/payables/${payableId}/notes`;
}

/**
 * @param {NoteSubject} subject
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['Note'][]>} Newest first.
 */
export function useNotes(subject) {
  return usePagedQuery({
    queryKey: noteKeys.list(subject),
    url: getNotesUrl(subject),
    params: { limit: PAGE_SIZE },
  });
}

/** @param {NoteSubject} subject */
export function useAddNote(subject) {
  return useMutation({
    /** @param {Schemas['NoteCreate']} body */
    mutationFn: body => apiClient.post(getNotesUrl(subject), body),
  });
}
