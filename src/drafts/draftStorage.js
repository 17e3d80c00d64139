import AsyncStorage from '@react-native-async-storage/async-storage';
import { listStorageKeys, parseVersionedRecord } from '../utils/storedRecords';

const DRAFT_FORMAT_VERSION = 1;

/**
 * A link or invoice that exists only on this phone. `docs/links.md` describes the format.
 *
 * @typedef {object} Draft
 * @property {number} version
 * @property {string} id Also the id of the record that the server creates.
 * @property {'link'|'invoice'} type
 * @property {string} title Names the draft in the list.
 * @property {object} body The create request, without `id`.
 * @property {?object} editorState What the editor needs besides `body`, such as a customer's name.
 * @property {boolean} isEdited An earlier `body` may have reached the server.
 * @property {number} revision Increases with each save.
 * @property {string} createdAt
 * @property {?{code: string, message: string}} refusal Why the server refused this revision.
 */

const getKeyPrefix = userId => `wasla.draft.${userId}.`;

let lastWrite = Promise.resolve();

/** Runs `write` after every earlier one, so that its read and its write are not interleaved. */
function enqueueWrite(write) {
  lastWrite = lastWrite.then(write, write);
  return lastWrite;
}

const parseDraft = text => parseVersionedRecord(text, DRAFT_FORMAT_VERSION);
const listDraftKeys = userId => listStorageKeys(getKeyPrefix(userId));

/** Replaces the draft `id` with `update(storedDraft)`; a result of null deletes it. */
function updateDraft(userId, id, update) {
  const key = getKeyPrefix(userId) + id;
  return enqueueWrite(async () => {
    const draft = update(parseDraft(await AsyncStorage.getItem(key)));
    await (draft
      ? AsyncStorage.setItem(key, JSON.stringify(draft))
      : AsyncStorage.removeItem(key));
  });
}

/** @returns {Promise<Draft[]>} Newest first. */
export async function listDrafts(userId) {
  const keys = await listDraftKeys(userId);
  const texts = await Promise.all(keys.map(key => AsyncStorage.getItem(key)));
  return texts
    .map(parseDraft)
    .filter(Boolean)
    .sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1));
}

/** @param {Pick<Draft, 'id'|'type'|'title'|'body'|'editorState'|'isEdited'>} content */
export function saveDraft(userId, content) {
  return updateDraft(userId, content.id, storedDraft => ({
    ...content,
    version: DRAFT_FORMAT_VERSION,
    revision: (storedDraft?.revision ?? 0) + 1,
    createdAt: storedDraft?.createdAt ?? new Date().toISOString(),
    refusal: null,
  }));
}

/** Deletes `draft`, or stores `refusal` on it, unless it was saved again during its request. */
export function recordSyncResult(userId, draft, refusal = null) {
  return updateDraft(userId, draft.id, storedDraft => {
    if (storedDraft?.revision !== draft.revision) {
      return storedDraft;
    }
    return refusal && { ...storedDraft, refusal };
  });
}

export function deleteDraft(userId, id) {
  return updateDraft(userId, id, () => null);
}

export function deleteUserDrafts(userId) {
  return enqueueWrite(async () => {
    const keys = await listDraftKeys(userId);
    await Promise.all(keys.map(key => AsyncStorage.removeItem(key)));
  });
}
