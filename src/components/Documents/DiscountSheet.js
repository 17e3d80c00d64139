import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { useMoney } from '../../hooks/useMoney';
import { parsePercentage } from '../../utils/money';
import { calculateTotals } from '../../utils/totals';
import { Button } from '../Button';
import { ChipGroup } from '../Chip';
import { Sheet } from '../Sheet';
import { FormField, inputKinds } from '../TextField';

const NO_DISCOUNT = { discountType: 'none', discountValue: '0' };

function DiscountForm({ values, onSelect }) {
  const { t } = useTranslation('documents');
  const money = useMoney();
  const { currency, discountType, discountValue } = values;
  const { exponent, label } = money.getCurrency(currency);

  function validateDiscount({ type, text }) {
    if (type === 'pct') {
      return parsePercentage(text) === null
        ? { text: t('validation.percentage') }
        : {};
    }
    const amountMinor = money.parseAmount(text, currency);
    if (amountMinor === null) {
      const example = money.formatAmountInput(10 * 10 ** exponent, currency);
      return { text: t('validation.amount', { example }) };
    }
    const { subtotalMinor } = calculateTotals(values);
    return values.items.length > 0 && amountMinor > subtotalMinor
      ? { text: t('errors.discountTooLarge') }
      : {};
  }

  const form = useFormik({
    initialValues:
      discountType === 'fixed'
        ? {
            type: 'fixed',
            text: money.formatAmountInput(Number(discountValue), currency),
          }
        : { type: 'pct', text: discountType === 'pct' ? discountValue : '' },
    validate: validateDiscount,
    onSubmit({ type, text }) {
      const value =
        type === 'pct'
          ? parsePercentage(text)
          : String(money.parseAmount(text, currency));
      onSelect(
        value === '0'
          ? NO_DISCOUNT
          : { discountType: type, discountValue: value },
      );
    },
  });

  return (
    <>
      <ChipGroup
        options={['pct', 'fixed'].map(type => ({
          value: type,
          title: t(`discount.types.${type}`),
        }))}
        value={form.values.type}
        onChange={type => form.setFieldValue('type', type)}
      />
      <FormField
        form={form}
        name="text"
        label={t(`discount.fields.${form.values.type}`, { currency: label })}
        hint={t('discount.hint')}
        icon={form.values.type === 'pct' ? 'percent-outline' : 'cash'}
        {...inputKinds.decimal}
        autoFocus
      />
      <Button title={t('actions.apply')} onPress={form.submitForm} />
      {discountType !== 'none' && (
        <Button
          variant="text"
          title={t('discount.remove')}
          onPress={() => onSelect(NO_DISCOUNT)}
        />
      )}
    </>
  );
}

/** Edits the discount of DocumentValues `values`; `onChange` gets `{discountType, discountValue}`. */
export function DiscountSheet({ isOpen, onClose, values, onChange }) {
  const { t } = useTranslation('documents');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('discount.title')}>
      <DiscountForm
        values={values}
        onSelect={discount => {
          onClose();
          onChange(discount);
        }}
      />
    </Sheet>
  );
}
