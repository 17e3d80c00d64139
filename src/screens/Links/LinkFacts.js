import { useTranslation } from 'react-i18next';

import { useAccount } from '../../api/account';
import { AppText, Caption } from '../../components/AppText';
import { BreakdownRow } from '../../components/BreakdownRow';
import { Card, Divider } from '../../components/Card';
import { AmountRows } from '../../components/PaymentBreakdown';
import { useDates } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import { joinDetails } from '../../utils/bidi';

/** What the customer pays for, with the public note. */
export function LinkAmounts({ link }) {
  const { t } = useTranslation('documents');
  const { formatMoney } = useMoney();
  return (
    <Card>
      <AmountRows totals={link} items={link.items} />
      <BreakdownRow
        isTotal
        label={t('breakdown.total')}
        value={formatMoney(link.amountMinor, link.currency)}
      />
      {link.note !== '' && (
        <>
          <Divider />
          <Caption>{t('customerNote.title')}</Caption>
          <AppText selectable>{joinDetails(link.note)}</AppText>
        </>
      )}
    </Card>
  );
}

/** The link's options and history. */
export function LinkFacts({ link }) {
  const { t } = useTranslation('links');
  const { stores } = useAccount();
  const { formatDateTime } = useDates();
  const requests = joinDetails(
    link.tipsEnabled && t('breakdown.tip'),
    link.shippingRequired && t('detail.shippingAddress'),
  );
  const facts = [
    [t('detail.customer'), link.customerName],
    [t('detail.asksFor'), requests],
    [t('detail.created'), formatDateTime(link.createdAt)],
    [t('detail.creator'), link.creatorName],
    [t('documents:store'), stores.length > 1 && link.storeName],
    [t('detail.opened'), link.openedAt && formatDateTime(link.openedAt)],
    [
      t(link.state === 'expired' ? 'payableStates.expired' : 'expiry.title'),
      link.state !== 'paid' && link.expiresAt && formatDateTime(link.expiresAt),
    ],
  ].filter(([, value]) => value);

  return (
    <Card>
      {facts.map(([label, value]) => (
        <BreakdownRow key={label} label={label} value={value} />
      ))}
    </Card>
  );
}
