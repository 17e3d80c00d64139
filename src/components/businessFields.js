/** Fields that onboarding and the settings share. Each is bound to a Formik `form`. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeeSchedule } from '../api/merchant';
import { formatPercentage } from '../utils/money';
import { Banner } from './Banner';
import { CurrencySheet } from './CurrencySheet';
import { SettingRow } from './SettingRow';
import { FormField, inputKinds } from './TextField';

export function TaxNumberField({ form, country }) {
  const { t } = useTranslation('settings');
  return (
    <FormField
      form={form}
      name="taxNumber"
      label={t('profile.taxNumber')}
      hint={t(`profile.taxNumberHint.${country}`)}
      icon="card-account-details-outline"
      {...inputKinds.integer}
    />
  );
}

export function SettlementCurrencyRow({ form, isLocked = false }) {
  const { t } = useTranslation('settings');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { settlementCurrency } = form.values;
  return (
    <>
      <SettingRow
        icon={isLocked ? 'lock-outline' : 'cash-multiple'}
        title={t('profile.currency')}
        hint={t(isLocked ? 'profile.currencyLocked' : 'profile.currencyHint')}
        error={form.errors.settlementCurrency}
        value={settlementCurrency}
        onPress={isLocked ? undefined : () => setIsSheetOpen(true)}
      />
      <CurrencySheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        value={settlementCurrency}
        onChange={code => form.setFieldValue('settlementCurrency', code)}
      />
    </>
  );
}

/** Says which of `currencies` pays the FX fee, which the settlement currency does not waive. */
export function FxFeeNotice({ currencies }) {
  const { t } = useTranslation('settings');
  const schedule = useFeeSchedule().data;
  if (!schedule) {
    return null;
  }
  const currency = currencies.find(code =>
    schedule.fixedFees.every(fee => fee.currency !== code),
  );
  const percentage = formatPercentage(schedule.fxFeePct);
  return currency ? (
    <Banner
      tone="gold"
      icon="information-outline"
      message={t('fees.fxNotice', { currency, percentage })}
    />
  ) : null;
}
