import { useTranslation } from 'react-i18next';

import { useAccount } from '../../api/account';
import { Caption, SectionLabel } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { FormField } from '../../components/TextField';
import { LogoField } from '../../components/LogoField';
import { OptionRow } from '../../components/SettingRow';
import { COUNTRIES } from '../../constants/countries';
import { useAccountActions } from '../../hooks/useAccountActions';
import { isolateLeftToRight } from '../../utils/bidi';

export function BusinessStep({ form }) {
  const { t } = useTranslation('settings');
  const { email } = useAccount();
  const { confirmDeleteLogin } = useAccountActions();
  const { values } = form;

  function selectCountry(country) {
    if (country !== values.country) {
      const { currency, vatPct } = COUNTRIES[country];
      form.setValues({
        ...values,
        country,
        settlementCurrency: currency,
        defaultTaxPct: values.defaultTaxPct === '0' ? '0' : vatPct,
      });
    }
  }

  return (
    <>
      <FormField
        form={form}
        name="name"
        label={t('profile.name')}
        icon="storefront-outline"
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="ownerName"
        label={t('onboarding:business.ownerName')}
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="name"
      />
      <SectionLabel>{t('profile.country')}</SectionLabel>
      <RowGroup>
        {Object.keys(COUNTRIES).map(country => (
          <OptionRow
            key={country}
            title={t(`countries.${country}`)}
            isSelected={country === values.country}
            onPress={() => selectCountry(country)}
          />
        ))}
      </RowGroup>
      <LogoField
        imageUrl={values.logo?.uri}
        onChange={file => form.setFieldValue('logo', file)}
      />
      <Caption isCentered>
        {t('onboarding:business.invitedHint', {
          email: isolateLeftToRight(email),
        })}
      </Caption>
      <Button
        variant="text"
        title={t('deletion.title')}
        onPress={confirmDeleteLogin}
      />
    </>
  );
}
