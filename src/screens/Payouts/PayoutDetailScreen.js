import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../api/account';
import { usePayout, usePayoutEntries } from '../../api/payouts';
import { Caption } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { BreakdownRow } from '../../components/BreakdownRow';
import { Card } from '../../components/Card';
import { HeaderStatus, ScreenHeader } from '../../components/Header';
import { HeroAmount } from '../../components/HeroAmount';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import {
  QueryFallbackScreen,
  getVisibleData,
} from '../../components/StateViews';
import { StatusPill } from '../../components/StatusPill';
import { spacing } from '../../constants/layout';
import { METHOD_ICONS } from '../../constants/payments';
import { useDates } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { joinDetails } from '../../utils/bidi';
import {
  PAYOUT_STATE_TONES,
  describeArrival,
  describeFailure,
} from './payoutText';

function PayoutTotals({ payout, totals }) {
  const { t } = useTranslation('payouts');
  const { formatAmount, formatMoney } = useMoney();
  const formatKnown = (amountMinor, sign) =>
    amountMinor === null
      ? null
      : formatAmount(sign * amountMinor, payout.currency);
  return (
    <Card>
      <BreakdownRow
        label={t('detail.payments', { number: totals.paymentCount })}
        value={formatKnown(totals.grossMinor, 1)}
      />
      <BreakdownRow
        label={t('detail.fees')}
        value={formatKnown(totals.feesMinor, -1)}
      />
      {totals.refundCount > 0 && (
        <BreakdownRow
          label={t('detail.refunds', { number: totals.refundCount })}
          value={formatKnown(totals.refundsMinor, -1)}
        />
      )}
      <BreakdownRow
        isTotal
        label={t('detail.title')}
        value={formatMoney(payout.amountMinor, payout.currency)}
      />
    </Card>
  );
}

function EntryRow({ entry, currency, onPress }) {
  const { t } = useTranslation('payouts');
  const dates = useDates();
  const { formatAmount, formatMoney } = useMoney();
  const { payment, refundId, netMinor } = entry;
  const isPending = netMinor === null;
  return (
    <ListRow
      icon={refundId ? 'arrow-u-left-top' : METHOD_ICONS[payment.method]}
      title={
        payment.payerName || payment.title || t(`methods.${payment.method}`)
      }
      subtitle={joinDetails(
        refundId ? t('detail.refund') : dates.formatShortDate(entry.createdAt),
        formatMoney(Math.abs(entry.amountMinor), payment.currency),
      )}
      value={isPending ? null : formatAmount(netMinor, currency)}
      trailing={isPending && <StatusPill title={t('pending')} tone="warning" />}
      onPress={onPress}
    />
  );
}

export function PayoutDetailScreen({ navigation, route }) {
  const { t } = useTranslation('payouts');
  const isOwner = useAccount().can('ownership');
  const dates = useDates();
  const detailQuery = usePayout(route.params.id);
  const entriesQuery = usePayoutEntries(route.params.id);
  useRefetchOnFocus(detailQuery.refetch);
  const detail = getVisibleData(detailQuery);

  if (!detail) {
    return (
      <QueryFallbackScreen title={t('detail.title')} query={detailQuery} />
    );
  }
  const { payout, totals } = detail;
  return (
    <Screen>
      <ScreenHeader title={t('detail.title')}>
        <HeroAmount
          amountMinor={payout.amountMinor}
          currency={payout.currency}
        />
        <HeaderStatus
          pill={
            <StatusPill
              title={t(`states.${payout.state}`)}
              tone={PAYOUT_STATE_TONES[payout.state]}
            />
          }
        >
          {describeArrival(payout, dates)}
        </HeaderStatus>
      </ScreenHeader>
      <PagedList
        query={entriesQuery}
        onRefresh={() =>
          Promise.all([detailQuery.refetch(), entriesQuery.refetch()])
        }
        header={
          <View style={styles.summary}>
            {payout.state === 'failed' && (
              <Banner
                tone="error"
                title={describeFailure(payout)}
                message={t(isOwner ? 'failed.owner' : 'failed.member')}
                onPress={
                  isOwner ? () => navigation.navigate('BankAccount') : undefined
                }
              />
            )}
            <PayoutTotals payout={payout} totals={totals} />
          </View>
        }
        getSectionTitle={() =>
          t('detail.entries', { currency: payout.currency })
        }
        renderRow={entry => (
          <EntryRow
            entry={entry}
            currency={payout.currency}
            onPress={() =>
              navigation.navigate('TransactionDetail', { id: entry.payment.id })
            }
          />
        )}
        empty={<Caption isCentered>{t('detail.empty')}</Caption>}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.smallGap, gap: spacing.gap },
});
