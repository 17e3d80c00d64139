import { useTranslation } from 'react-i18next';
import * as yup from 'yup';

import { useAccount } from '../../api/account';
import { useSettlementCurrency } from '../../api/merchant';
import { Caption } from '../../components/AppText';
import {
  FxFeeNotice,
  SettlementCurrencyRow,
  TaxNumberField,
} from '../../components/businessFields';
import { RowGroup } from '../../components/Card';
import { FormField } from '../../components/TextField';
import { SettingRow } from '../../components/SettingRow';
import { nameRule } from '../../utils/validation';
import { MerchantFormScreen, useMerchantForm } from './MerchantForm';

const validationSchema = yup.object({ name: nameRule });

export function BusinessProfileScreen() {
  const { t } = useTranslation('settings');
  const { merchant } = useAccount();
  const isCurrencyLocked = useSettlementCurrency().data?.isLocked;
  const form = useMerchantForm({
    initialValues: {
      name: merchant.name,
      address: merchant.address,
      taxNumber: merchant.taxNumber ?? '',
      settlementCurrency: merchant.settlementCurrency,
    },
    validationSchema,
  });

  return (
    <MerchantFormScreen title={t('profile.title')} form={form}>
      <FormField
        form={form}
        name="name"
        label={t('profile.name')}
        icon="storefront-outline"
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="address"
        label={t('profile.address')}
        placeholder={t('profile.addressPlaceholder')}
        autoComplete="street-address"
        multiline
      />
      <TaxNumberField form={form} country={merchant.country} />
      <RowGroup>
        <SettingRow
          icon="map-marker-outline"
          title={t('profile.country')}
          hint={t(`countries.${merchant.country}`)}
        />
        <SettlementCurrencyRow form={form} isLocked={isCurrencyLocked} />
      </RowGroup>
      <FxFeeNotice currencies={[form.values.settlementCurrency]} />
      <Caption isCentered>{t('profile.footnote')}</Caption>
    </MerchantFormScreen>
  );
}
