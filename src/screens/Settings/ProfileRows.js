import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';

import { useAccount } from '../../api/account';
import { useUpdateProfile } from '../../api/merchant';
import { OnlineButton } from '../../components/OnlineButton';
import { SettingRow } from '../../components/SettingRow';
import { OptionSheet, Sheet } from '../../components/Sheet';
import { FormField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { useAdapters } from '../../hooks/useAdapters';
import { useApiForm } from '../../hooks/useApiForm';
import { nameRule } from '../../utils/validation';

const LANGUAGES = ['en', 'ar'];
const validationSchema = yup.object({ name: nameRule });

export function NameRow() {
  const { t } = useTranslation('settings');
  const { member } = useAccount();
  const updateProfile = useUpdateProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const form = useApiForm({
    initialValues: { name: member.name },
    enableReinitialize: true,
    validationSchema,
    async onSubmit(values) {
      await updateProfile.mutateAsync(values);
      setIsSheetOpen(false);
      showToast(t('saved'));
    },
  });

  return (
    <>
      <SettingRow
        icon="account-outline"
        title={t('you.name')}
        value={member.name || t('actions.add')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('you.name')}
      >
        <FormField
          form={form}
          name="name"
          label={t('you.name')}
          isLabelHidden
          hint={t('you.nameHint')}
          autoCapitalize="words"
          autoComplete="name"
        />
        <OnlineButton
          title={t('actions.save')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </Sheet>
    </>
  );
}

export function LanguageRow() {
  const { t, i18n } = useTranslation('settings');
  const { device } = useAdapters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function changeLanguage(language) {
    if (language !== i18n.language) {
      device.restartInLanguage(language);
    }
  }

  return (
    <>
      <SettingRow
        icon="web"
        title={t('you.language')}
        value={t(`languages.${i18n.language}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('you.language')}
        options={LANGUAGES.map(language => ({
          value: language,
          title: t(`languages.${language}`),
          hint: language === i18n.language ? undefined : t('you.languageHint'),
        }))}
        value={i18n.language}
        onChange={changeLanguage}
      />
    </>
  );
}
