import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { OptionRow } from '../../../components/SettingRow';
import { Sheet } from '../../../components/Sheet';
import { FormField, inputKinds } from '../../../components/TextField';
import { useApiForm } from '../../../hooks/useApiForm';
import { useMoney } from '../../../hooks/useMoney';
import { formatPercentage } from '../../../utils/money';
import { calculatePercentage } from '../../../utils/totals';
import { useFormTotals, useFormValue } from './chargeForm';

const TIP_PERCENTAGES = ['5', '10', '15'];

function CustomTipForm({ currency, tipMinor, onSelect }) {
  const { t } = useTranslation('charge');
  const { formatAmountInput, formatMoney, parseAmount } = useMoney();
  const { code, exponent, maxAmountMinor } = currency;

  function validateTip({ amount }) {
    const amountMinor = parseAmount(amount, code);
    if (amountMinor === null) {
      const example = formatAmountInput(5 * 10 ** exponent, code);
      return { amount: t('validation.amount', { example }) };
    }
    const limit = formatMoney(maxAmountMinor, code);
    return amountMinor > maxAmountMinor
      ? { amount: t('amountLimit', { limit }) }
      : {};
  }

  const tipForm = useApiForm({
    initialValues: {
      amount: tipMinor ? formatAmountInput(tipMinor, code) : '',
    },
    validate: validateTip,
    onSubmit({ amount }) {
      const amountMinor = parseAmount(amount, code);
      onSelect(amountMinor > 0 ? { amountMinor } : null);
    },
  });

  return (
    <>
      <FormField
        form={tipForm}
        name="amount"
        label={t('tip.custom', { currency: currency.label })}
        {...inputKinds[exponent === 0 ? 'integer' : 'decimal']}
        onSubmitEditing={tipForm.submitForm}
      />
      <Button title={t('tip.add')} onPress={tipForm.submitForm} />
    </>
  );
}

function TipOptions({ form, onClose }) {
  const { t } = useTranslation('charge');
  const { formatMoney } = useMoney();
  const { currency, subtotalMinor } = useFormTotals(form);
  const tip = useFormValue(form, 'tip');

  function selectTip(nextTip) {
    onClose();
    form.updateValues({ tip: nextTip });
  }

  const describePreset = percentage =>
    formatMoney(calculatePercentage(subtotalMinor, percentage), currency.code);
  return (
    <>
      <RowGroup>
        <OptionRow
          title={t('tip.none')}
          isSelected={tip === null}
          onPress={() => selectTip(null)}
        />
        {TIP_PERCENTAGES.map(percentage => (
          <OptionRow
            key={percentage}
            title={formatPercentage(percentage)}
            hint={subtotalMinor > 0 ? describePreset(percentage) : undefined}
            isSelected={tip?.percentage === percentage}
            onPress={() => selectTip({ percentage })}
          />
        ))}
      </RowGroup>
      <CustomTipForm
        currency={currency}
        tipMinor={tip?.amountMinor}
        onSelect={selectTip}
      />
    </>
  );
}

export function TipSheet({ form, isOpen, onClose }) {
  const { t } = useTranslation('charge');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('breakdown.tip')}>
      <TipOptions form={form} onClose={onClose} />
    </Sheet>
  );
}
