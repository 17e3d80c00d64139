import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';

import { useAccount } from '../../api/account';
import { useRequestConfirmationCode } from '../../api/auth';
import {
  useChangeBankAccount,
  useValidateBankDetails,
} from '../../api/merchant';
import { SectionLabel } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { ChipGroup } from '../../components/Chip';
import { CodeConfirmation } from '../../components/CodeConfirmation';
import { ScreenHeader } from '../../components/Header';
import { OnlineButton } from '../../components/OnlineButton';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { FormField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { useApiForm } from '../../hooks/useApiForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { nameRule } from '../../utils/validation';
import { BankAccountRow } from './BankAccountRow';

const FIELDS_BY_FORMAT = {
  iban: ['iban'],
  swift: ['accountNumber', 'swiftCode'],
};

function buildValidationSchema(format) {
  const names = ['holderName', ...FIELDS_BY_FORMAT[format]];
  return yup.object(Object.fromEntries(names.map(name => [name, nameRule])));
}

/** Leaves out what was typed for the other `format`. */
function buildBankDetails(values, format) {
  const names = ['holderName', 'bankName', ...FIELDS_BY_FORMAT[format]];
  return Object.fromEntries(names.map(name => [name, values[name]]));
}

function BankFields({ form, format, onFormatChange }) {
  const { t } = useTranslation('payouts');
  return (
    <>
      <ChipGroup
        options={Object.keys(FIELDS_BY_FORMAT).map(value => ({
          value,
          title: t(`bank.formats.${value}`),
        }))}
        value={format}
        onChange={onFormatChange}
      />
      {FIELDS_BY_FORMAT[format].map(name => (
        <FormField
          key={name}
          form={form}
          name={name}
          label={t(`bank.${name}`)}
          hint={t(`bank.${name}Hint`)}
          autoCapitalize="characters"
          autoCorrect={false}
          isLeftToRight
        />
      ))}
      <FormField
        form={form}
        name="bankName"
        label={t('bank.bankName')}
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="holderName"
        label={t('bank.holderName')}
        hint={t('bank.holderNameHint')}
        autoCapitalize="words"
      />
    </>
  );
}

export function BankAccountEditorScreen({ navigation }) {
  const { t } = useTranslation('payouts');
  const { merchant } = useAccount();
  const validateDetails = useValidateBankDetails();
  const requestCode = useRequestConfirmationCode();
  const changeBankAccount = useChangeBankAccount();
  const [format, setFormat] = useState('iban');
  const [validatedAccount, setValidatedAccount] = useState(null);
  const form = useApiForm({
    initialValues: {
      holderName: merchant.name,
      bankName: '',
      iban: '',
      accountNumber: '',
      swiftCode: '',
    },
    validationSchema: buildValidationSchema(format),
    async onSubmit(values) {
      const details = buildBankDetails(values, format);
      const account = await validateDetails.mutateAsync(details);
      await requestCode.mutateAsync();
      setValidatedAccount(account);
    },
  });
  const allowLeaving = useDiscardGuard(form.dirty);

  async function saveBankAccount(code) {
    const details = buildBankDetails(form.values, format);
    await changeBankAccount.mutateAsync({ ...details, code });
    showToast(t('bank.saved'));
    allowLeaving();
    navigation.goBack();
  }

  if (validatedAccount) {
    return (
      <Screen>
        <ScreenHeader
          title={t('bank.editorTitle')}
          onBack={() => setValidatedAccount(null)}
        />
        <CodeConfirmation
          actionLabel={t('bank.confirm')}
          onConfirm={saveBankAccount}
        >
          <SectionLabel>{t('bank.next')}</SectionLabel>
          <RowGroup>
            <BankAccountRow account={validatedAccount} />
          </RowGroup>
        </CodeConfirmation>
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('bank.editorTitle')} />
      <ScreenBody>
        <BankFields form={form} format={format} onFormatChange={setFormat} />
      </ScreenBody>
      <ScreenFooter>
        <OnlineButton
          title={t('actions.continue')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ScreenFooter>
    </Screen>
  );
}
