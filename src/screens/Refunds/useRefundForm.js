import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useConfirm } from '../../components/ConfirmDialog';
import { useApiForm } from '../../hooks/useApiForm';
import { useMoney } from '../../hooks/useMoney';

/**
 * Validates and confirms a refund, then calls `onConfirm` with a new RefundRequest.
 * Returns the form, and the amount it holds or null.
 */
export function useRefundForm(transaction, onConfirm) {
  const { t } = useTranslation('refunds');
  const { formatMoney, formatAmountInput, parseAmount } = useMoney();
  const confirm = useConfirm();
  const { refundableMinor, currency } = transaction;
  const getAmountMinor = values =>
    values.isPartial ? parseAmount(values.amount, currency) : refundableMinor;

  function validate(values) {
    const amountMinor = getAmountMinor(values);
    const errors = {};
    if (!amountMinor) {
      const example = formatAmountInput(refundableMinor, currency);
      errors.amount = t('validation.amount', { example });
    } else if (amountMinor > refundableMinor) {
      const limit = formatMoney(refundableMinor, currency);
      errors.amount = t('amountLimit', { limit });
    }
    if (!values.reason) {
      errors.reason = t('reasonRequired');
    }
    return errors;
  }

  async function onSubmit(values) {
    const amountMinor = getAmountMinor(values);
    const amount = formatMoney(amountMinor, currency);
    const isConfirmed = await confirm({
      icon: 'arrow-u-left-top',
      title: t('confirm.title', { amount }),
      message: t('confirm.message'),
      confirmLabel: t('confirm.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const body = { amountMinor, reason: values.reason };
      await onConfirm({ idempotencyKey: createUuid(), body });
    }
  }

  const form = useApiForm({
    initialValues: { isPartial: false, amount: '', reason: null },
    validate,
    onSubmit,
  });
  return { form, amountMinor: getAmountMinor(form.values) };
}
