import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';

import { useAccount } from '../../api/account';
import { formatPercentage, parsePercentage } from '../../utils/money';
import { percentageRule } from '../../utils/validation';
import { Button } from '../Button';
import { ChipGroup } from '../Chip';
import { Sheet } from '../Sheet';
import { FormField, inputKinds } from '../TextField';

// The standard VAT rates of the UAE and Saudi Arabia.
const STANDARD_RATES = ['5', '15'];

const validationSchema = yup.object({ rate: percentageRule });

function TaxForm({ value, onSelect }) {
  const { t } = useTranslation('documents');
  const { defaultTaxPct } = useAccount().merchant;
  const presets = Array.from(new Set(['0', ...STANDARD_RATES, defaultTaxPct]));
  const form = useFormik({
    initialValues: { rate: presets.includes(value) ? '' : value },
    validationSchema,
    onSubmit: ({ rate }) => onSelect(parsePercentage(rate)),
  });

  return (
    <>
      <ChipGroup
        options={presets.map(rate => ({
          value: rate,
          title: rate === '0' ? t('tax.none') : formatPercentage(rate),
        }))}
        value={form.values.rate === '' ? value : null}
        onChange={onSelect}
      />
      <FormField
        form={form}
        name="rate"
        label={t('tax.otherRate')}
        hint={t('tax.hint')}
        icon="percent-outline"
        {...inputKinds.decimal}
      />
      <Button
        title={t('actions.apply')}
        onPress={
          form.values.rate === '' ? () => onSelect(value) : form.submitForm
        }
      />
    </>
  );
}

/** Chooses a tax rate. `value` and the argument of `onChange` are decimal strings; "0" is no tax. */
export function TaxSheet({ isOpen, onClose, value, onChange }) {
  const { t } = useTranslation('documents');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('tax.title')}>
      <TaxForm
        value={value}
        onSelect={taxPct => {
          onClose();
          onChange(taxPct);
        }}
      />
    </Sheet>
  );
}
