import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { colors } from '../../constants/colors';
import { useDates } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import { buildChartBars } from './chartBars';
import { formatDateSpan } from './RangePicker';

export const CHART_HEIGHT = 52;
const MIN_BAR_HEIGHT = 4;
const WEEK_DAY_COUNT = 7;

function AxisLabel(props) {
  return <AppText variant="tabLabel" color={colors.textOnDark} {...props} />;
}

/** The net of each day from `from` to `to`. A range of one day has no chart. */
export function DailyChart({ totals, from, to }) {
  const { t } = useTranslation('transactions');
  const dates = useDates();
  const { formatMoney } = useMoney();
  const bars = buildChartBars(totals.days, { from, to }, dates);
  if (bars.length < 2) {
    return null;
  }
  const isWeek = bars.length <= WEEK_DAY_COUNT;
  const maxNetMinor = Math.max(1, ...bars.map(bar => bar.netMinor));
  const getBarHeight = bar =>
    Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * bar.netMinor) / maxNetMinor);
  const barDescriptions = bars
    .filter(bar => bar.netMinor !== 0)
    .map(
      bar =>
        `${formatDateSpan(bar, dates)}: ${formatMoney(bar.netMinor, totals.currency)}`,
    );

  return (
    <View
      accessible
      role="img"
      aria-label={[t('totals.chart'), ...barDescriptions].join('. ')}
      style={styles.chart}
    >
      <View style={[styles.bars, isWeek && styles.week]}>
        {bars.map(bar => (
          <View
            key={bar.to}
            style={[
              styles.bar,
              bar.to === to && styles.lastBar,
              { height: getBarHeight(bar) },
            ]}
          />
        ))}
      </View>
      {isWeek ? (
        <View style={[styles.axis, styles.week]}>
          {bars.map(bar => (
            <AxisLabel key={bar.to} isCentered style={styles.weekday}>
              {dates.format(bar.to, 'dd')[0]}
            </AxisLabel>
          ))}
        </View>
      ) : (
        <View style={styles.axis}>
          <AxisLabel>{dates.formatShortDate(from)}</AxisLabel>
          <AxisLabel>{dates.formatShortDate(to)}</AxisLabel>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 4 },
  bars: {
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
  },
  week: { gap: 8 },
  bar: {
    flex: 1,
    borderRadius: 7,
    backgroundColor: colors.gold,
    opacity: 0.35,
  },
  lastBar: { opacity: 1 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  weekday: { flex: 1 },
});
