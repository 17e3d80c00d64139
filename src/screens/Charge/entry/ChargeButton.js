import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../api/account';
import { Button } from '../../../components/Button';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useMoney } from '../../../hooks/useMoney';
import { useFormTotals } from './chargeForm';

/** Calls `onCharge` with the draft of the form's values. */
export function ChargeButton({ form, storeId, onCharge }) {
  const { t } = useTranslation('charge');
  const { canTakePayments } = useAccount();
  const { formatMoney } = useMoney();
  const isOnline = useIsOnline();
  const totals = useFormTotals(form);
  const currency = totals.currency.code;
  const hasAmount = totals.subtotalMinor > 0;

  function handlePress() {
    const { note, customer } = form.getValues();
    onCharge(
      form.prepareDraft({
        amountMinor: totals.subtotalMinor,
        totalMinor: totals.amountMinor,
        currency,
        taxPct: totals.taxPct,
        tipMinor: totals.tipMinor,
        note,
        customerId: customer?.id ?? null,
        storeId,
      }),
    );
  }

  const isAllowed = canTakePayments && isOnline && storeId !== undefined;
  const amount = formatMoney(totals.amountMinor, currency);
  return (
    <Button
      variant="gold"
      title={hasAmount ? t('chargeAmount', { amount }) : t('charge')}
      disabled={!isAllowed || !hasAmount || totals.isOverLimit}
      onPress={handlePress}
    />
  );
}
