import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HeroAmount } from '../../components/HeroAmount';
import { Icon } from '../../components/Icon';
import { SkeletonBlock } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../constants/colors';
import { radii, sizes, spacing } from '../../constants/layout';
import { useDates } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import { CHART_HEIGHT, DailyChart } from './DailyChart';
import { RangeChip } from './RangePicker';

function DarkCaption(props) {
  return <AppText variant="caption" color={colors.textOnDark} {...props} />;
}

function Notice({ icon, message }) {
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={16} color={colors.goldOnDark} />
      <DarkCaption style={styles.noticeText}>{message}</DarkCaption>
    </View>
  );
}

function Figures({ totals }) {
  const { t } = useTranslation('transactions');
  const { formatAmount } = useMoney();
  const figures = [
    ['gross', totals.grossMinor],
    ['fees', -totals.feeMinor],
    ['refunds', -totals.refundedMinor],
  ];
  return (
    <View style={styles.figures}>
      {figures.map(([name, amountMinor]) => (
        <View key={name} accessible style={styles.figure}>
          <DarkCaption>{t(`totals.${name}`)}</DarkCaption>
          <AppText variant="bodyStrong" color={colors.white}>
            {formatAmount(amountMinor, totals.currency)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function TotalsFallback({ query, hasRetry }) {
  const { t } = useTranslation('transactions');
  if (query.isPaused) {
    return <Notice icon="cloud-off-outline" message={t('totals.offline')} />;
  }
  if (query.isError && !query.isFetching) {
    return (
      <>
        <Notice icon="alert-circle-outline" message={t('totals.failed')} />
        {hasRetry && (
          <Button
            variant="onDark"
            title={t('actions.retry')}
            onPress={query.refetch}
          />
        )}
      </>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={styles.skeleton}
    >
      <SkeletonBlock isOnDark width="100%" height={CHART_HEIGHT + 18} />
      <SkeletonBlock isOnDark width="100%" height={44} />
    </View>
  );
}

/** The net of the filter, with the figures that add up to it. `params` are the query's. */
export function TotalsCard({ query, params, range, hasRetry, onPressRange }) {
  const { t } = useTranslation('transactions');
  const today = useDates().getToday();
  const totals = query.data;

  return (
    <View style={styles.card}>
      <View>
        <View style={styles.top}>
          <DarkCaption>{t('breakdown.net')}</DarkCaption>
          <RangeChip range={range} onPress={onPressRange} />
        </View>
        <View style={styles.net}>
          {totals && (
            <HeroAmount
              variant="summaryAmount"
              amountMinor={totals.netMinor}
              currency={totals.currency}
            />
          )}
          {query.isLoading && (
            <SkeletonBlock isOnDark width={160} height={38} />
          )}
        </View>
      </View>
      {!totals && <TotalsFallback query={query} hasRetry={hasRetry} />}
      {totals?.days.length > 0 && (
        <DailyChart
          totals={totals}
          from={params.from ?? totals.days[0].date}
          to={params.to ?? today}
        />
      )}
      {totals && <Figures totals={totals} />}
      {totals?.pendingCount > 0 && (
        <Notice
          icon="clock-outline"
          message={t('totals.pending', { count: totals.pendingCount })}
        />
      )}
      {totals && query.isError && (
        <Touchable onPress={() => query.refetch()} style={styles.refresh}>
          <Notice icon="refresh" message={t('errors.refreshFailed')} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: 14,
    gap: 10,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.goldBorderOnDark,
  },
  top: {
    marginTop: -6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.smallGap,
  },
  net: { marginTop: -6, alignItems: 'flex-start' },
  figures: {
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceOnDark,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
    rowGap: 6,
  },
  figure: { alignItems: 'flex-start' },
  notice: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  noticeText: { flex: 1 },
  skeleton: { gap: spacing.gap },
  refresh: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
