import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { useMoney } from '../../hooks/useMoney';
import { joinDetails } from '../../utils/bidi';
import { RangeChip } from './RangePicker';

/** One line in place of the totals card, which leaves room for results above the keyboard. */
export function SearchTotals({ query, range, onPressRange }) {
  const { t } = useTranslation('transactions');
  const { formatMoney } = useMoney();
  const totals = query.data;
  const fallbackText = query.isError ? t('totals.failed') : '';
  return (
    <View style={styles.row}>
      <AppText variant="caption" color={colors.textOnDark} style={styles.text}>
        {totals
          ? joinDetails(
              t('totals.paymentCount', { count: totals.paymentCount }),
              `${t('totals.gross')} ${formatMoney(totals.grossMinor, totals.currency)}`,
            )
          : fallbackText}
      </AppText>
      <RangeChip range={range} onPress={onPressRange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    marginVertical: -4,
    paddingStart: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smallGap,
  },
  text: { flex: 1 },
});
