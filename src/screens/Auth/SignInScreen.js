import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as yup from 'yup';

import { useRequestCode } from '../../api/auth';
import { Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Logo } from '../../components/Logo';
import { FormField, inputKinds } from '../../components/TextField';
import { isRtl } from '../../constants/layout';
import { useAdapters } from '../../hooks/useAdapters';
import { useApiForm } from '../../hooks/useApiForm';
import { emailRule } from '../../utils/validation';
import { AuthLayout } from './AuthLayout';

const validationSchema = yup.object({ email: emailRule });

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { device } = useAdapters();
  const requestCode = useRequestCode();
  const form = useApiForm({
    initialValues: { email: '' },
    validationSchema,
    async onSubmit(values) {
      const email = values.email.trim();
      await requestCode.mutateAsync({ email });
      navigation.navigate('VerifyCode', { email });
    },
  });

  return (
    <AuthLayout mark={<Logo />} headline={t('headline')} lead={t('lead')}>
      <FormField
        form={form}
        name="email"
        label={t('email')}
        placeholder={t('emailPlaceholder')}
        icon="email-outline"
        {...inputKinds.email}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      <Button
        title={t('sendCode')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Caption isCentered>{t('newAccountHint')}</Caption>
      <Chip
        icon="web"
        title={t('otherLanguage')}
        onPress={() => device.restartInLanguage(isRtl ? 'en' : 'ar')}
        style={styles.language}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  language: { alignSelf: 'center', marginTop: 'auto' },
});
