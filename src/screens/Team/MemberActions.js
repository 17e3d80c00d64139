import { useTranslation } from 'react-i18next';

import { useRemoveMember, useResendInvitation } from '../../api/team';
import { RowGroup } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmDialog';
import { SettingRow } from '../../components/SettingRow';
import { showErrorToast, showToast } from '../../components/Toast';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Resend and revoke for an invited member; remove for an active one. */
export function MemberActions({ member, onRemoved }) {
  const { t } = useTranslation('team');
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const resendInvitation = useResendInvitation(member.id);
  const removeMember = useRemoveMember(member.id);
  const isInvited = member.status === 'invited';
  const action = isInvited ? 'revoke' : 'remove';

  function resend() {
    resendInvitation.mutate(undefined, {
      onSuccess: () => showToast(t('invite.sent', { email: member.email })),
      onError: showErrorToast,
    });
  }

  async function confirmRemoval() {
    const name = member.displayName;
    const isConfirmed = await confirm({
      icon: 'account-remove-outline',
      title: t(`${action}.title`, { name }),
      message: t(`${action}.message`, { name }),
      confirmLabel: t(`${action}.confirm`),
      cancelLabel: t(`${action}.cancel`),
      isDestructive: true,
    });
    if (isConfirmed) {
      removeMember.mutate(undefined, {
        onSuccess() {
          showToast(t(`${action}.done`));
          onRemoved();
        },
        onError: showErrorToast,
      });
    }
  }

  return (
    <RowGroup>
      {isInvited && (
        <SettingRow
          icon="email-sync-outline"
          title={t('invite.resend')}
          hint={t('invite.waiting')}
          disabled={!isOnline || resendInvitation.isPending}
          onPress={resend}
        />
      )}
      <SettingRow
        icon="account-remove-outline"
        title={t(`${action}.action`)}
        isDestructive
        disabled={!isOnline || removeMember.isPending}
        onPress={confirmRemoval}
      />
    </RowGroup>
  );
}
