import { ApiError } from '../api/ApiError';
import { apiClient } from '../api/client';
import { getSession } from '../api/session';
import { listDrafts, recordSyncResult } from './draftStorage';

const COLLECTION_URLS = { link: '/links', invoice: '/invoices' };

const suspendedDraftIds = new Set();

/** Keeps the sync from overwriting an edit of the draft `id`. Returns a function that resumes it. */
export function suspendDraftSync(id) {
  suspendedDraftIds.add(id);
  return () => {
    suspendedDraftIds.delete(id);
  };
}

/** Whether the same request may succeed later, so that its draft stays queued. */
export function isRetryable(error) {
  return error.isOutcomeUnknown || error.status === 401 || error.status === 429;
}

/**
 * Creates the record of a draft and returns it. The server answers a repeated id with the existing
 * record unchanged, so an edited draft also sends its fields as an update.
 */
export async function submitDraft({ id, type, body, isEdited }) {
  const url = COLLECTION_URLS[type];
  const record = await apiClient.post(url, { ...body, id });
  return isEdited ? apiClient.put(`${url}/${id}`, body) : record;
}

/** Returns 'synced', 'refused' or 'postponed'. */
async function syncDraft(userId, draft) {
  try {
    await submitDraft(draft);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    if (isRetryable(error)) {
      return 'postponed';
    }
    const { code, message } = error;
    await recordSyncResult(userId, draft, { code, message });
    return 'refused';
  }
  await recordSyncResult(userId, draft);
  return 'synced';
}

/**
 * Sends each draft of `userId` that is neither refused nor suspended, oldest first.
 * @returns {Promise<{synced: number, refused: number, postponed: number}>} Counts by outcome.
 */
export async function syncDrafts(userId) {
  const sessionId = getSession()?.id;
  const counts = { synced: 0, refused: 0, postponed: 0 };
  for (const { id } of (await listDrafts(userId)).reverse()) {
    // During the previous request the user may have edited or deleted this draft, or signed out.
    const draft = (await listDrafts(userId)).find(stored => stored.id === id);
    const isQueued = draft && !draft.refusal && !suspendedDraftIds.has(id);
    if (isQueued && getSession()?.id === sessionId) {
      counts[await syncDraft(userId, draft)] += 1;
    }
  }
  return counts;
}
