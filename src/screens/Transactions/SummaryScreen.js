import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../api/account';
import { useSummary } from '../../api/reports';
import { AppText, Caption, SectionLabel } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { BreakdownRow } from '../../components/BreakdownRow';
import { Card } from '../../components/Card';
import { ScreenHeader } from '../../components/Header';
import { HeroAmount } from '../../components/HeroAmount';
import { IconButton } from '../../components/IconButton';
import { Screen, ScreenBody } from '../../components/Screen';
import { MessageState, QueryContent } from '../../components/StateViews';
import { colors } from '../../constants/colors';
import { useDates } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import { joinDetails } from '../../utils/bidi';
import { resolveRange } from './filters';
import { RangeChip, RangeSheet, formatDateSpan } from './RangePicker';
import { SummaryGroups } from './SummaryGroups';
import { useCsvExport } from './useCsvExport';

function SummaryContent({ summary }) {
  const { t } = useTranslation('transactions');
  const { member } = useAccount();
  const money = useMoney();
  const { currency, paymentCount, pendingCount } = summary;
  const format = amountMinor => money.formatAmount(amountMinor, currency);
  const earlierRefunds = summary.earlierRefundedMinor > 0 && (
    <Banner
      tone="info"
      icon="arrow-u-left-top"
      message={t('summary.earlierRefunds', {
        amount: money.formatMoney(summary.earlierRefundedMinor, currency),
      })}
    />
  );

  if (paymentCount === 0) {
    return (
      <>
        {earlierRefunds}
        <MessageState
          icon="chart-box-outline"
          title={t('summary.emptyTitle')}
          message={t('summary.emptyMessage')}
        />
      </>
    );
  }
  return (
    <>
      <Card>
        <BreakdownRow
          label={t('totals.gross')}
          hint={t('totals.paymentCount', { count: paymentCount })}
          value={format(summary.grossMinor)}
        />
        <BreakdownRow
          label={t('totals.fees')}
          value={format(-summary.feeMinor)}
        />
        <BreakdownRow
          label={t('totals.refunds')}
          value={format(-summary.refundedMinor)}
        />
        <BreakdownRow
          isTotal
          label={t('breakdown.net')}
          value={money.formatMoney(summary.netMinor, currency)}
        />
      </Card>
      {pendingCount > 0 && (
        <Banner
          icon="clock-outline"
          message={t('totals.pending', { count: pendingCount })}
        />
      )}
      {earlierRefunds}
      <SectionLabel role="heading">{t('summary.inGross')}</SectionLabel>
      <Card>
        <BreakdownRow
          label={t('summary.tips')}
          value={format(summary.tipMinor)}
        />
        <BreakdownRow
          label={t('summary.vat')}
          value={format(summary.taxMinor)}
        />
        {summary.refundedMinor > 0 && (
          <Caption>{t('summary.beforeRefunds')}</Caption>
        )}
      </Card>
      <SummaryGroups kind="stores" summary={summary} />
      {member.role !== 'staff' && (
        <SummaryGroups kind="members" summary={summary} />
      )}
    </>
  );
}

/** Closing the day: totals with tips and VAT, by store and by member. The `range` param replaces today. */
export function SummaryScreen({ route }) {
  const { t } = useTranslation('transactions');
  const dates = useDates();
  const [range, setRange] = useState(
    route.params?.range ?? { preset: 'today' },
  );
  const [isRangeSheetOpen, setIsRangeSheetOpen] = useState(false);
  const params = resolveRange(range, dates);
  const query = useSummary(params);
  const { exportCsv, isDisabled, hint } = useCsvExport(params);

  return (
    <Screen>
      <ScreenHeader
        title={t('summary.title')}
        action={
          <IconButton
            icon="tray-arrow-up"
            label={t('export.action')}
            accessibilityHint={hint}
            disabled={isDisabled}
            onPress={exportCsv}
          />
        }
      >
        {query.data && (
          <View style={styles.net}>
            <HeroAmount
              amountMinor={query.data.netMinor}
              currency={query.data.currency}
            />
            <AppText variant="caption" color={colors.textOnDark}>
              {joinDetails(
                t('breakdown.net'),
                params.from && formatDateSpan(params, dates),
              )}
            </AppText>
          </View>
        )}
        <RangeChip range={range} onPress={() => setIsRangeSheetOpen(true)} />
      </ScreenHeader>
      <ScreenBody onRefresh={query.refetch}>
        <QueryContent query={query}>
          {summary => <SummaryContent summary={summary} />}
        </QueryContent>
      </ScreenBody>
      <RangeSheet
        range={range}
        onChange={setRange}
        isOpen={isRangeSheetOpen}
        onClose={() => setIsRangeSheetOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  net: { alignItems: 'center' },
});
