import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import * as yup from 'yup';

import { useCreateMerchant } from '../../api/merchant';
import { Button } from '../../components/Button';
import { OnlineButton } from '../../components/OnlineButton';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import {
  getErrorMessage,
  hideValidationToast,
  showToast,
  showValidationToast,
} from '../../components/Toast';
import { COUNTRIES } from '../../constants/countries';
import { useApiForm } from '../../hooks/useApiForm';
import { nameRule, optionalNameRule } from '../../utils/validation';
import { BusinessStep } from './BusinessStep';
import { MoneyStep } from './MoneyStep';
import { OnboardingHeader } from './OnboardingHeader';

const INITIAL_VALUES = {
  name: '',
  ownerName: '',
  logo: null,
  country: 'AE',
  settlementCurrency: COUNTRIES.AE.currency,
  defaultTaxPct: COUNTRIES.AE.vatPct,
  taxNumber: '',
};

const validationSchema = yup.object({
  name: nameRule,
  ownerName: optionalNameRule,
});

export function OnboardingScreen() {
  const { t } = useTranslation('onboarding');
  const createMerchant = useCreateMerchant();
  const [step, setStep] = useState('business');
  const isFirstStep = step === 'business';
  const form = useApiForm({
    initialValues: INITIAL_VALUES,
    validationSchema,
    async onSubmit(values) {
      if (isFirstStep) {
        setStep('money');
        return;
      }
      const { logoError } = await createMerchant.mutateAsync(values, {
        // The message below the last field may be under the footer.
        onError: error => error.fields && showValidationToast(error.message),
      });
      if (logoError) {
        const reason = getErrorMessage(logoError);
        showToast(t('logoFailed', { reason }), 'error');
      }
    },
  });

  useEffect(() => hideValidationToast, [form.values]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        setStep('business');
        return !isFirstStep;
      },
    );
    return () => subscription.remove();
  }, [isFirstStep]);

  const FooterButton = isFirstStep ? Button : OnlineButton;
  return (
    <Screen>
      <OnboardingHeader
        step={step}
        onBack={isFirstStep ? undefined : () => setStep('business')}
      />
      <ScreenBody key={step}>
        {isFirstStep ? <BusinessStep form={form} /> : <MoneyStep form={form} />}
      </ScreenBody>
      <ScreenFooter>
        <FooterButton
          title={t(isFirstStep ? 'actions.continue' : 'create')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ScreenFooter>
    </Screen>
  );
}
