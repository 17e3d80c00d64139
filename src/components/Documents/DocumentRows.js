/** Rows for a RowGroup. Each takes a Formik `form` that has DocumentValues, and owns its sheet. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../api/account';
import { useMoney } from '../../hooks/useMoney';
import { joinDetails } from '../../utils/bidi';
import { formatPercentage } from '../../utils/money';
import { calculateTotals } from '../../utils/totals';
import { SettingRow, ToggleRow } from '../SettingRow';
import { StoreSheet } from '../StoreSheet';
import { DiscountSheet } from './DiscountSheet';
import { getVisibleError } from './documentForm';
import { NoteRow } from './NoteRow';
import { TaxSheet } from './TaxSheet';

export function DiscountRow({ form }) {
  const { t } = useTranslation('documents');
  const { formatAmount } = useMoney();
  const [isOpen, setIsOpen] = useState(false);
  const { currency, discountType, discountValue } = form.values;
  const { discountMinor } = calculateTotals(form.values);
  const summary = joinDetails(
    discountType === 'pct' && formatPercentage(discountValue),
    discountMinor > 0 && formatAmount(-discountMinor, currency),
  );
  return (
    <>
      <SettingRow
        icon="tag-outline"
        title={t('discount.title')}
        value={summary || t('none')}
        error={getVisibleError(form, 'discountValue')}
        onPress={() => setIsOpen(true)}
      />
      <DiscountSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        values={form.values}
        onChange={discount => form.setValues({ ...form.values, ...discount })}
      />
    </>
  );
}

export function TaxRow({ form }) {
  const { t } = useTranslation('documents');
  const { formatAmount } = useMoney();
  const [isOpen, setIsOpen] = useState(false);
  const { currency, taxPct } = form.values;
  const { taxMinor } = calculateTotals(form.values);
  const summary = joinDetails(
    taxPct !== '0' && formatPercentage(taxPct),
    taxMinor > 0 && formatAmount(taxMinor, currency),
  );
  return (
    <>
      <SettingRow
        icon="percent-outline"
        title={t('tax.title')}
        value={summary || t('none')}
        error={getVisibleError(form, 'taxPct')}
        onPress={() => setIsOpen(true)}
      />
      <TaxSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        value={taxPct}
        onChange={value => form.setFieldValue('taxPct', value)}
      />
    </>
  );
}

/** A switch for the boolean value `name` of a Formik `form`. */
export function FormToggleRow({ form, name, ...rowProps }) {
  return (
    <ToggleRow
      value={form.values[name]}
      onChange={value => form.setFieldValue(name, value)}
      {...rowProps}
    />
  );
}

export function TipsRow({ form }) {
  const { t } = useTranslation('documents');
  return (
    <FormToggleRow
      form={form}
      name="tipsEnabled"
      icon="hand-coin-outline"
      title={t('askForTip')}
    />
  );
}

export function ShippingRow({ form }) {
  const { t } = useTranslation('documents');
  return (
    <FormToggleRow
      form={form}
      name="shippingRequired"
      icon="truck-outline"
      title={t('askForShipping')}
    />
  );
}

/** Render it only for a member with several stores. */
/** Whether an editor needs a StoreRow. A draft may name a store that the member has lost since. */
export function useHasStoreChoice(form) {
  return useAccount().stores.some(({ id }) => id !== form.values.storeId);
}

export function StoreRow({ form }) {
  const { t } = useTranslation('documents');
  const { stores } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const { storeId } = form.values;
  return (
    <>
      <SettingRow
        icon="storefront-outline"
        title={t('store')}
        value={stores.find(store => store.id === storeId)?.name}
        error={getVisibleError(form, 'storeId')}
        onPress={() => setIsOpen(true)}
      />
      <StoreSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        value={storeId}
        onChange={value => form.setFieldValue('storeId', value)}
      />
    </>
  );
}

export function CustomerNoteRow({ form }) {
  const { t } = useTranslation('documents');
  return (
    <NoteRow
      form={form}
      name="note"
      icon="message-text-outline"
      title={t('customerNote.title')}
      hint={t('customerNote.hint')}
    />
  );
}
