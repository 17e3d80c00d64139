import { useTranslation } from 'react-i18next';

import { SectionLabel } from '../../components/AppText';
import {
  FxFeeNotice,
  SettlementCurrencyRow,
  TaxNumberField,
} from '../../components/businessFields';
import { RowGroup } from '../../components/Card';
import { OptionRow } from '../../components/SettingRow';
import { COUNTRIES } from '../../constants/countries';
import { formatPercentage } from '../../utils/money';

export function MoneyStep({ form }) {
  const { t } = useTranslation('onboarding');
  const { country, defaultTaxPct, settlementCurrency } = form.values;
  const { currency: localCurrency, vatPct } = COUNTRIES[country];
  return (
    <>
      <RowGroup>
        <SettlementCurrencyRow form={form} />
      </RowGroup>
      <FxFeeNotice currencies={[settlementCurrency, localCurrency]} />
      <SectionLabel>{t('settings:tax.title')}</SectionLabel>
      <RowGroup>
        <OptionRow
          title={t('breakdown.tax', { percentage: formatPercentage(vatPct) })}
          hint={t('money.vatHint')}
          isSelected={defaultTaxPct === vatPct}
          onPress={() => form.setFieldValue('defaultTaxPct', vatPct)}
        />
        <OptionRow
          title={t('settings:tax.none')}
          hint={t('money.noTaxHint')}
          isSelected={defaultTaxPct === '0'}
          onPress={() => form.setFieldValue('defaultTaxPct', '0')}
        />
      </RowGroup>
      <TaxNumberField form={form} country={country} />
    </>
  );
}
