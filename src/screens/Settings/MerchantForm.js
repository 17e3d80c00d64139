import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUpdateMerchant } from '../../api/merchant';
import { ScreenHeader } from '../../components/Header';
import { OnlineButton } from '../../components/OnlineButton';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { useApiForm } from '../../hooks/useApiForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';

/** A form that sends `buildChanges(values)` to `PATCH /merchant`, then leaves the screen. */
export function useMerchantForm({
  buildChanges = values => values,
  ...config
}) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const updateMerchant = useUpdateMerchant();
  const form = useApiForm({
    ...config,
    async onSubmit(values) {
      await updateMerchant.mutateAsync(buildChanges(values));
      showToast(t('saved'));
      allowLeaving();
      navigation.goBack();
    },
  });
  const allowLeaving = useDiscardGuard(form.dirty);
  return form;
}

export function MerchantFormScreen({ title, form, children }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenBody>{children}</ScreenBody>
      <ScreenFooter>
        <OnlineButton
          title={t('actions.save')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ScreenFooter>
    </Screen>
  );
}
