import { useTranslation } from 'react-i18next';

import { useRefunds } from '../../api/refunds';
import { SectionLabel } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SettingRow } from '../../components/SettingRow';
import { ShowMoreButton } from '../../components/ShowMoreButton';
import { StatusPill } from '../../components/StatusPill';
import { useDates } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import { joinDetails } from '../../utils/bidi';

const STATE_TONES = {
  pending: 'warning',
  succeeded: 'neutral',
  failed: 'error',
};

function RefundRow({ refund }) {
  const { t } = useTranslation('refunds');
  const { formatAmount } = useMoney();
  const { formatShortDate, formatTime } = useDates();
  const { state, createdAt } = refund;
  return (
    <ListRow
      accessible
      icon="arrow-u-left-top"
      title={t(`reasons.${refund.reason}`)}
      subtitle={joinDetails(
        refund.creatorName ?? t('automatic'),
        formatShortDate(createdAt),
        formatTime(createdAt),
      )}
      subtitleLineCount={2}
      value={formatAmount(-refund.amountMinor, refund.currency)}
      trailing={
        <StatusPill title={t(`states.${state}`)} tone={STATE_TONES[state]} />
      }
    />
  );
}

/** The refunds of a captured transaction, and the net that they leave. */
export function RefundHistory({ transaction }) {
  const { t } = useTranslation('refunds');
  const { formatMoney } = useMoney();
  const query = useRefunds(transaction.id);
  const { netMinor, refundedMinor, currency } = transaction;

  return (
    <>
      {query.isError && (
        <Banner
          icon="refresh"
          message={t('loadFailed')}
          onPress={() => query.refetch()}
        />
      )}
      {query.data?.length > 0 && (
        <>
          <SectionLabel role="heading">{t('history')}</SectionLabel>
          <RowGroup>
            {query.data.map(refund => (
              <RefundRow key={refund.id} refund={refund} />
            ))}
            {query.hasNextPage && (
              <ShowMoreButton query={query} title={t('showEarlier')} />
            )}
            {refundedMinor > 0 && (
              <SettingRow
                title={t('netAfterRefunds')}
                value={
                  netMinor === null
                    ? t('pending')
                    : formatMoney(netMinor - refundedMinor, currency)
                }
              />
            )}
          </RowGroup>
        </>
      )}
    </>
  );
}
