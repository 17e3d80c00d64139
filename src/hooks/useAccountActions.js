import { useTranslation } from 'react-i18next';

import { useAccount } from '../api/account';
import { signOut } from '../api/auth';
import { useDeleteLogin } from '../api/merchant';
import { useLeaveBusiness } from '../api/team';
import { useConfirm } from '../components/ConfirmDialog';
import { showErrorToast, showToast } from '../components/Toast';
import { deleteUserDrafts, useDrafts } from '../drafts';
import { useEraseLocalData } from './useEraseLocalData';

/** The ways out of an account. Each asks first, and warns about the drafts that it deletes. */
export function useAccountActions() {
  const { t } = useTranslation('settings');
  const { userId, merchant } = useAccount();
  const confirm = useConfirm();
  const draftCount = useDrafts().length;
  const eraseLocalData = useEraseLocalData();
  const leaveBusiness = useLeaveBusiness();
  const deleteLogin = useDeleteLogin();

  async function confirmAndRun({ message, ...request }, action) {
    const draftWarning =
      draftCount > 0 ? `${t('unsyncedDrafts', { count: draftCount })} ` : '';
    if (await confirm({ ...request, message: draftWarning + message })) {
      await action().catch(showErrorToast);
    }
  }

  const confirmSignOut = () =>
    confirmAndRun(
      {
        icon: 'logout',
        title: t('signOut.title'),
        message: t('signOut.message'),
        confirmLabel: t('actions.signOut'),
        isDestructive: draftCount > 0,
      },
      // Unresolved payments and refunds stay, so that the next sign-in can resolve them.
      () => Promise.all([deleteUserDrafts(userId), signOut()]),
    );

  const confirmLeave = () =>
    confirmAndRun(
      {
        icon: 'account-minus-outline',
        title: t('leave.title', { name: merchant.name }),
        message: t('leave.message'),
        confirmLabel: t('leave.confirm'),
        isDestructive: true,
      },
      async () => {
        await leaveBusiness.mutateAsync();
        await deleteUserDrafts(userId);
      },
    );

  const confirmDeleteLogin = () =>
    confirmAndRun(
      {
        icon: 'trash-can-outline',
        title: t('deletion.loginTitle'),
        message: t('deletion.loginMessage'),
        confirmLabel: t('actions.delete'),
        isDestructive: true,
      },
      async () => {
        await deleteLogin.mutateAsync();
        await eraseLocalData();
        showToast(t('deletion.loginDeleted'));
      },
    );

  return {
    confirmSignOut,
    confirmLeave,
    confirmDeleteLogin,
    isPending: leaveBusiness.isPending || deleteLogin.isPending,
  };
}
