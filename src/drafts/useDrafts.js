import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../api/account';
import { useConfirm } from '../components/ConfirmDialog';
import { showErrorToast, showToast } from '../components/Toast';
import { deleteDraft, listDrafts } from './draftStorage';

/** @returns {import('./draftStorage').Draft[]} The signed-in user's unsynced drafts, newest first. */
export function useDrafts() {
  const { userId } = useAccount();
  const query = useQuery({
    queryKey: ['drafts', userId],
    queryFn: () => listDrafts(userId),
    networkMode: 'always',
    meta: { isTransient: true },
  });
  return query.data ?? [];
}

/** Returns `confirmAndDelete(id)`, which resolves with whether the draft was deleted. */
export function useDeleteDraft() {
  const { t } = useTranslation('documents');
  const { userId } = useAccount();
  const confirm = useConfirm();
  const deletion = useMutation({ mutationFn: id => deleteDraft(userId, id) });

  return async function confirmAndDelete(id) {
    const isConfirmed = await confirm({
      icon: 'trash-can-outline',
      title: t('drafts.deleteTitle'),
      message: t('drafts.deleteMessage'),
      confirmLabel: t('drafts.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    try {
      await deletion.mutateAsync(id);
    } catch (error) {
      showErrorToast(error);
      return false;
    }
    showToast(t('drafts.deleted'));
    return true;
  };
}
