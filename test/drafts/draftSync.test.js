import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from '../../src/api/ApiError';
import { apiClient } from '../../src/api/client';
import { restoreSession, saveSession } from '../../src/api/session';
import {
  deleteDraft,
  deleteUserDrafts,
  listDrafts,
  saveDraft,
} from '../../src/drafts/draftStorage';
import { suspendDraftSync, syncDrafts } from '../../src/drafts/draftSync';

const USER_ID = 'user-1';
const BODY = { items: [{ name: 'Roses', qty: 1, unitMinor: 20000 }] };
const REFUSAL = { code: 'zero_total', message: 'The total is zero.' };

const post = jest.spyOn(apiClient, 'post');
const put = jest.spyOn(apiClient, 'put');

function saveLinkDraft(fields, userId = USER_ID) {
  return saveDraft(userId, {
    id: 'draft-1',
    type: 'link',
    title: 'Roses',
    body: BODY,
    editorState: null,
    isEdited: false,
    ...fields,
  });
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await restoreSession({ load: async () => null, save: async () => {} });
  post.mockReset().mockResolvedValue({});
  put.mockReset().mockResolvedValue({});
});

describe('storage', () => {
  test('lists only the drafts of one user', async () => {
    await saveLinkDraft({}, 'user-2');

    expect(await listDrafts(USER_ID)).toEqual([]);
  });

  test("deleting a user's drafts keeps those of another user", async () => {
    await saveLinkDraft();
    await saveLinkDraft({}, 'user-2');

    await deleteUserDrafts(USER_ID);

    expect(await listDrafts(USER_ID)).toHaveLength(0);
    expect(await listDrafts('user-2')).toHaveLength(1);
  });

  test.each(['{"version":2,"id":"other"}', '{"version":'])(
    'the entry %s is ignored and kept',
    async text => {
      const key = `wasla.draft.${USER_ID}.other`;
      await AsyncStorage.setItem(key, text);

      await syncDrafts(USER_ID);

      expect(post).not.toHaveBeenCalled();
      expect(await AsyncStorage.getItem(key)).toBe(text);
    },
  );
});

describe('sync', () => {
  test.each([
    ['link', '/links'],
    ['invoice', '/invoices'],
  ])('a %s draft is sent once, with its id', async (type, url) => {
    await saveLinkDraft({ type });

    await syncDrafts(USER_ID);
    await syncDrafts(USER_ID);

    expect(post.mock.calls).toEqual([[url, { ...BODY, id: 'draft-1' }]]);
  });

  test.each([null, 401, 429, 503])(
    'after status %s the same request is sent again',
    async status => {
      await saveLinkDraft();
      post.mockRejectedValueOnce(new ApiError({ status }));

      await syncDrafts(USER_ID);
      await syncDrafts(USER_ID);

      const request = ['/links', { ...BODY, id: 'draft-1' }];
      expect(post.mock.calls).toEqual([request, request]);
    },
  );

  test('a refused draft stays with the reason and is not resent', async () => {
    await saveLinkDraft();
    post.mockRejectedValue(new ApiError({ status: 422, ...REFUSAL }));

    await syncDrafts(USER_ID);
    await syncDrafts(USER_ID);

    expect(post).toHaveBeenCalledTimes(1);
    expect(await listDrafts(USER_ID)).toMatchObject([{ refusal: REFUSAL }]);
  });

  test('saving a refused draft queues it again', async () => {
    await saveLinkDraft();
    post.mockRejectedValueOnce(new ApiError({ status: 422, ...REFUSAL }));
    await syncDrafts(USER_ID);

    await saveLinkDraft({ isEdited: true });

    expect(await syncDrafts(USER_ID)).toMatchObject({ synced: 1 });
  });

  test('an edited draft also updates the record', async () => {
    await saveLinkDraft({ isEdited: true });

    await syncDrafts(USER_ID);

    expect(put.mock.calls).toEqual([['/links/draft-1', BODY]]);
  });

  test('an edit that is saved during the request is kept', async () => {
    await saveLinkDraft();
    post.mockImplementation(() => saveLinkDraft({ title: 'Tulips' }));

    await syncDrafts(USER_ID);

    expect(await listDrafts(USER_ID)).toMatchObject([{ title: 'Tulips' }]);
  });

  test('a suspended draft is not sent', async () => {
    await saveLinkDraft();
    const resumeSync = suspendDraftSync('draft-1');

    await syncDrafts(USER_ID);
    resumeSync();

    expect(post).not.toHaveBeenCalled();
  });

  test.each([
    ['its deletion', () => deleteUserDrafts(USER_ID)],
    ['a change of user', () => saveSession({}, 'other-session')],
  ])('a waiting draft is not sent after %s', async (_name, interrupt) => {
    await saveLinkDraft({ id: 'draft-1' });
    await saveLinkDraft({ id: 'draft-2' });
    post.mockImplementation(interrupt);

    await syncDrafts(USER_ID);

    expect(post).toHaveBeenCalledTimes(1);
  });

  test('a refusal does not restore a draft that was deleted meanwhile', async () => {
    await saveLinkDraft();
    post.mockImplementation(async () => {
      await deleteDraft(USER_ID, 'draft-1');
      throw new ApiError({ status: 422, ...REFUSAL });
    });

    await syncDrafts(USER_ID);

    expect(await listDrafts(USER_ID)).toEqual([]);
  });
});
