import { onlineManager, useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useAccount } from '../api/account';
import { showToast } from '../components/Toast';
import { deleteDraft, saveDraft } from './draftStorage';
import { isRetryable, submitDraft, suspendDraftSync } from './draftSync';

/**
 * Saves the new link or invoice of one editor, on the server when possible and else as a draft.
 *
 * Returns `createDocument({body, title, editorState?})`, whose argument has fields of a Draft. It
 * resolves with the server's record, or with null after it has stored a draft and told the user:
 * when offline, or when the request's outcome is unknown. A refusal rejects with the ApiError.
 * Every call uses the same id, so a later call updates the record that an earlier one created.
 *
 * @param {'link'|'invoice'} type
 * @param {string} [draftId] The draft that the editor opened.
 */
export function useCreateDocument(type, draftId) {
  const { t } = useTranslation('documents');
  const { userId } = useAccount();
  const [id] = useState(() => draftId ?? createUuid());
  const mayExistRef = useRef(Boolean(draftId));
  useEffect(() => suspendDraftSync(id), [id]);

  async function storeDraft(draft, messageKey) {
    await saveDraft(userId, draft);
    showToast(t(messageKey));
    return null;
  }

  async function submitOrStoreDraft(draft) {
    if (!onlineManager.isOnline()) {
      return storeDraft(draft, 'drafts.savedOffline');
    }
    try {
      const record = await submitDraft(draft);
      await deleteDraft(userId, id);
      return record;
    } catch (error) {
      if (!isRetryable(error)) {
        throw error;
      }
      return storeDraft(draft, 'drafts.savedUnconfirmed');
    }
  }

  return useMutation({
    mutationFn: ({ body, title, editorState = null }) =>
      submitOrStoreDraft({
        id,
        type,
        title,
        body,
        editorState,
        isEdited: mayExistRef.current,
      }),
    onSuccess: () => {
      mayExistRef.current = true;
    },
  }).mutateAsync;
}
