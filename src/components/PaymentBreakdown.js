import { useTranslation } from 'react-i18next';

import { useMoney } from '../hooks/useMoney';
import { isolateLeftToRight, isolateOppositeText } from '../utils/bidi';
import { formatPercentage } from '../utils/money';
import { BreakdownRow } from './BreakdownRow';
import { Card } from './Card';

/** The rows from items to tip, of a transaction, link or invoice. */
export function AmountRows({ totals, items = [] }) {
  const { t } = useTranslation();
  const money = useMoney();
  const format = amountMinor =>
    money.formatAmount(amountMinor, totals.currency);
  const percentage = formatPercentage(totals.taxPct);
  const discountLabel =
    totals.discountType === 'pct'
      ? `${t('breakdown.discount')} ${formatPercentage(totals.discountValue)}`
      : t('breakdown.discount');
  const adjustments = [
    [discountLabel, -totals.discountMinor],
    [t('breakdown.tax', { percentage }), totals.taxMinor],
    [t('breakdown.tip'), totals.tipMinor],
  ].filter(([, amountMinor]) => amountMinor);
  const itemRows = items.map(item => [
    // Unlike a string, an element follows the layout's direction whatever its script.
    <>{`${item.qty} × ${isolateOppositeText(item.name)}`}</>,
    item.qty * item.unitMinor,
  ]);
  const baseRows =
    items.length > 0
      ? itemRows
      : [[t('breakdown.amount'), totals.subtotalMinor]];

  return [...baseRows, ...adjustments].map(([label, amountMinor], index) => (
    <BreakdownRow key={index} label={label} value={format(amountMinor)} />
  ));
}

function FeeRows({ transaction }) {
  const { t } = useTranslation();
  const money = useMoney();
  const { currency, settlementCurrency, feeMinor, fixedFeeMinor } = transaction;
  const format = amountMinor => money.formatAmount(amountMinor, currency);
  const parts = `${format(feeMinor - fixedFeeMinor)} + ${format(fixedFeeMinor)}`;
  const isSettled = transaction.netMinor !== null;

  return (
    <>
      <BreakdownRow
        label={t('breakdown.fee', { parts: isolateLeftToRight(parts) })}
        value={format(-feeMinor)}
      />
      {transaction.fxFeeMinor > 0 && (
        <BreakdownRow
          label={t('breakdown.fxFee')}
          value={format(-transaction.fxFeeMinor)}
        />
      )}
      <BreakdownRow
        label={t('breakdown.networkCost')}
        value={isSettled ? format(-transaction.networkCostMinor) : null}
      />
      <BreakdownRow
        isTotal
        label={t('breakdown.net')}
        value={
          isSettled ? money.formatMoney(transaction.netMinor, currency) : null
        }
      />
      {isSettled && currency !== settlementCurrency && (
        <BreakdownRow
          label={t('breakdown.settlementNet')}
          value={money.formatMoney(
            transaction.settlementNetMinor,
            settlementCurrency,
          )}
        />
      )}
    </>
  );
}

/** A transaction's amounts, with its fees and net once it is captured. */
export function PaymentBreakdown({ transaction, items }) {
  const { t } = useTranslation();
  const { formatMoney } = useMoney();
  return (
    <Card>
      <AmountRows totals={transaction} items={items} />
      {transaction.capturedAt ? (
        <FeeRows transaction={transaction} />
      ) : (
        <BreakdownRow
          isTotal
          label={t('breakdown.total')}
          value={formatMoney(transaction.amountMinor, transaction.currency)}
        />
      )}
    </Card>
  );
}
