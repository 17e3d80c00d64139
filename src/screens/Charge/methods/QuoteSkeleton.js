import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../api/account';
import { BreakdownRow } from '../../../components/BreakdownRow';
import { Card } from '../../../components/Card';
import { useMoney } from '../../../hooks/useMoney';

// Used for layout only: the server's quote decides the fees.
const CURRENCIES_WITHOUT_FX_FEE = ['AED', 'EUR', 'GBP', 'USD'];

/** Has the rows of the loaded quote, so that the methods above it do not move under a finger. */
export function QuoteSkeleton({ currency }) {
  const { t } = useTranslation('charge');
  const { getCurrency } = useMoney();
  const { settlementCurrency } = useAccount().merchant;
  return (
    <Card accessible role="progressbar" aria-label={t('loading')}>
      <BreakdownRow isLoading label={t('quote.feeLabel')} />
      {!CURRENCIES_WITHOUT_FX_FEE.includes(currency) && (
        <BreakdownRow isLoading label={t('breakdown.fxFee')} />
      )}
      <BreakdownRow label={t('breakdown.networkCost')} value={null} />
      <BreakdownRow
        isLoading
        isTotal
        label={t('quote.net')}
        hint={t('quote.netHint')}
      />
      {currency !== settlementCurrency && (
        <BreakdownRow
          isLoading
          label={t('quote.converted', {
            currency: getCurrency(settlementCurrency).label,
          })}
          hint={t('quote.indicative')}
        />
      )}
    </Card>
  );
}
