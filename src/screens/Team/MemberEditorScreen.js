import { useTranslation } from 'react-i18next';
import * as yup from 'yup';

import { useAccount } from '../../api/account';
import { useInviteMember, useUpdateMember } from '../../api/team';
import { Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/Header';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { FormField, inputKinds } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { colors } from '../../constants/colors';
import { useApiForm } from '../../hooks/useApiForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import i18n from '../../i18n';
import { emailRule, optionalNameRule } from '../../utils/validation';
import { AccessFields } from './AccessFields';
import { MemberActions } from './MemberActions';

const validationSchema = yup.object({
  email: emailRule,
  name: optionalNameRule,
  storeIds: yup.array().when('allStores', {
    is: false,
    then: rule => rule.min(1, () => i18n.t('team:fields.storeRequired')),
  }),
});

/** Changes `params.member`, or without one invites a member. */
export function MemberEditorScreen({ navigation, route }) {
  const { t } = useTranslation('team');
  const { stores } = useAccount();
  const isOnline = useIsOnline();
  const member = route.params?.member;
  const inviteMember = useInviteMember();
  const updateMember = useUpdateMember(member?.id);
  const form = useApiForm({
    initialValues: {
      email: member?.email ?? '',
      name: member?.name ?? '',
      role: member?.role ?? 'staff',
      allStores: member?.allStores ?? false,
      storeIds: member?.storeIds ?? (stores.length === 1 ? [stores[0].id] : []),
    },
    validationSchema,
    async onSubmit({ email, ...changes }) {
      if (member) {
        await updateMember.mutateAsync(changes);
        showToast(t('member.saved'));
      } else {
        const invited = await inviteMember.mutateAsync({ email, ...changes });
        showToast(t('invite.sent', { email: invited.email }));
      }
      closeEditor();
    },
  });
  const allowLeaving = useDiscardGuard(form.dirty);

  function closeEditor() {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={member?.displayName ?? t('invite.title')}>
        {member && (
          <Caption color={colors.textOnDark} isCentered>
            {member.email}
          </Caption>
        )}
      </ScreenHeader>
      <ScreenBody>
        <OfflineNotice />
        {!member && (
          <FormField
            form={form}
            name="email"
            label={t('fields.email')}
            placeholder="name@example.com"
            hint={t('invite.emailHint')}
            icon="email-outline"
            autoComplete="off"
            {...inputKinds.email}
          />
        )}
        <FormField
          form={form}
          name="name"
          label={t('fields.name')}
          placeholder={t('fields.namePlaceholder')}
          icon="account-outline"
          autoCapitalize="words"
          autoComplete="off"
        />
        <AccessFields form={form} />
        {member && <MemberActions member={member} onRemoved={closeEditor} />}
      </ScreenBody>
      <ScreenFooter>
        <Button
          icon={member ? undefined : 'send-outline'}
          title={t(member ? 'actions.save' : 'invite.send')}
          disabled={!isOnline}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ScreenFooter>
    </Screen>
  );
}
