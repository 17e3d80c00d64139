import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import * as yup from 'yup';

import { useAccount } from '../../api/account';
import { useInviteMember, useUpdateMember } from '../../api/team';
import { HeaderStatus, ScreenHeader } from '../../components/Header';
import { OnlineButton } from '../../components/OnlineButton';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { StatusPill } from '../../components/StatusPill';
import { FormField, inputKinds } from '../../components/TextField';
import {
  hideValidationToast,
  showToast,
  showValidationToast,
} from '../../components/Toast';
import { useApiForm } from '../../hooks/useApiForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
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
  useEffect(() => hideValidationToast, [form.values]);

  /** The stores are below the fold and cannot take the focus, so their error is also a toast. */
  async function submitForm() {
    form.submitForm();
    const errors = await form.validateForm();
    if (errors.storeIds && !errors.email) {
      Keyboard.dismiss();
      showValidationToast(errors.storeIds);
    }
  }

  function closeEditor() {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={member?.displayName ?? t('invite.title')}>
        {member && (
          <HeaderStatus
            pill={
              member.status === 'invited' && (
                <StatusPill title={t('invited')} tone="warning" />
              )
            }
          >
            {member.email}
          </HeaderStatus>
        )}
      </ScreenHeader>
      <ScreenBody>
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
        <OnlineButton
          icon={member ? undefined : 'send-outline'}
          title={t(member ? 'actions.save' : 'invite.send')}
          isLoading={form.isSubmitting}
          onPress={submitForm}
        />
      </ScreenFooter>
    </Screen>
  );
}
