import { useTranslation } from 'react-i18next';
import * as yup from 'yup';

import { useAccount } from '../../api/account';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ChipGroup } from '../../components/Chip';
import { FormField, inputKinds } from '../../components/TextField';
import { colors } from '../../constants/colors';
import { COUNTRIES } from '../../constants/countries';
import { formatPercentage, parsePercentage } from '../../utils/money';
import { percentageRule } from '../../utils/validation';
import { MerchantFormScreen, useMerchantForm } from './MerchantForm';

const validationSchema = yup.object({ defaultTaxPct: percentageRule });

export function DefaultTaxScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { merchant } = useAccount();
  const form = useMerchantForm({
    initialValues: { defaultTaxPct: merchant.defaultTaxPct },
    validationSchema,
    buildChanges: values => ({
      defaultTaxPct: parsePercentage(values.defaultTaxPct),
    }),
  });
  const { vatPct } = COUNTRIES[merchant.country];
  const taxPct = parsePercentage(form.values.defaultTaxPct);

  return (
    <MerchantFormScreen title={t('tax.title')} form={form}>
      <AppText color={colors.textSecondary}>{t('tax.lead')}</AppText>
      <ChipGroup
        options={[
          {
            value: vatPct,
            title: t('breakdown.tax', { percentage: formatPercentage(vatPct) }),
          },
          { value: '0', title: t('tax.none') },
        ]}
        value={taxPct}
        onChange={value => form.setFieldValue('defaultTaxPct', value)}
      />
      <FormField
        form={form}
        name="defaultTaxPct"
        label={t('tax.rate')}
        icon="percent-outline"
        {...inputKinds.decimal}
      />
      {taxPct !== '0' && !merchant.taxNumber && (
        <Banner
          tone="gold"
          icon="information-outline"
          message={t('tax.needsTaxNumber')}
          onPress={() => navigation.navigate('BusinessProfile')}
        />
      )}
    </MerchantFormScreen>
  );
}
