import { useTranslation } from 'react-i18next';

import { useQuote } from '../../../api/quotes';
import { Banner } from '../../../components/Banner';
import { BreakdownRow } from '../../../components/BreakdownRow';
import { Card } from '../../../components/Card';
import { useMoney } from '../../../hooks/useMoney';
import { isolateLeftToRight } from '../../../utils/bidi';
import {
  formatAmountInput,
  formatPercentage,
  parseAmount,
} from '../../../utils/money';
import { QuoteSkeleton } from './QuoteSkeleton';

const FEE_RATE_DECIMAL_COUNT = 2;

/** Returns "0.50%" for "0.5", as the price list states it. */
function formatFeeRate(percentage) {
  const scaled = parseAmount(percentage, FEE_RATE_DECIMAL_COUNT);
  return formatPercentage(formatAmountInput(scaled, FEE_RATE_DECIMAL_COUNT));
}

function QuoteRows({ quote }) {
  const { t } = useTranslation('charge');
  const { formatAmount, formatMoney, getCurrency } = useMoney();
  const { currency, settlementCurrency } = quote;
  const format = amountMinor => formatAmount(amountMinor, currency);

  return (
    <Card>
      <BreakdownRow
        label={t('quote.fee', {
          percentage: formatFeeRate(quote.feePct),
          fixedFee: formatMoney(quote.fixedFeeMinor, currency),
        })}
        value={isolateLeftToRight(
          `${format(quote.percentageFeeMinor)} + ${format(quote.fixedFeeMinor)}`,
        )}
      />
      {quote.fxFeeMinor > 0 && (
        <BreakdownRow
          label={t('quote.fxFee', {
            percentage: formatPercentage(quote.fxFeePct),
          })}
          value={format(quote.fxFeeMinor)}
        />
      )}
      <BreakdownRow label={t('breakdown.networkCost')} value={null} />
      <BreakdownRow
        isTotal
        label={t('quote.net')}
        hint={t('quote.netHint')}
        value={formatMoney(quote.netBeforeNetworkCostMinor, currency)}
      />
      {currency !== settlementCurrency && (
        <BreakdownRow
          label={t('quote.converted', {
            currency: getCurrency(settlementCurrency).label,
          })}
          hint={t('quote.indicative')}
          value={`≈ ${formatMoney(quote.indicativeAmountMinor, settlementCurrency)}`}
        />
      )}
    </Card>
  );
}

/** The server's fees for `draft`. Failing to load them does not block the payment. */
export function QuoteCard({ draft }) {
  const { t } = useTranslation('charge');
  const { currency, taxPct, tipMinor, amountMinor } = draft;
  const items = [{ name: t('charge'), qty: 1, unitMinor: amountMinor }];
  const query = useQuote({ currency, taxPct, tipMinor, items });

  if (query.data) {
    return <QuoteRows quote={query.data} />;
  }
  if (query.isFetching) {
    return <QuoteSkeleton currency={currency} />;
  }
  return query.isError ? (
    <Banner
      icon="refresh"
      title={t('quote.failed')}
      message={
        query.error.isOutcomeUnknown ? t('quote.retry') : query.error.message
      }
      onPress={() => query.refetch()}
    />
  ) : null;
}
