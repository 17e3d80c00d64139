import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../constants/colors';
import { spacing } from '../constants/layout';
import { AppText, Caption } from './AppText';
import { SkeletonBlock } from './Skeleton';
import { StatusPill } from './StatusPill';

function RowValue({ value, isTotal, isLoading }) {
  const { t } = useTranslation();
  if (isLoading) {
    return <SkeletonBlock width={72} />;
  }
  if (value === null) {
    return <StatusPill title={t('pending')} tone="warning" />;
  }
  return (
    <AppText
      variant={isTotal ? 'title' : 'bodyMedium'}
      style={[styles.value, isTotal && styles.totalValue]}
    >
      {value}
    </AppText>
  );
}

/** A label and its value inside a Card. A null `value` shows "Pending". */
export function BreakdownRow({
  label,
  hint,
  value,
  isTotal = false,
  isLoading = false,
}) {
  return (
    <View accessible style={[styles.row, isTotal && styles.total]}>
      <View style={[styles.label, Boolean(hint) && styles.hintedLabel]}>
        <AppText
          variant={isTotal ? 'bodyStrong' : 'body'}
          color={isTotal ? colors.ink : colors.textSecondary}
        >
          {label}
        </AppText>
        {hint ? <Caption>{hint}</Caption> : null}
      </View>
      <RowValue value={value} isTotal={isTotal} isLoading={isLoading} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.gap,
  },
  total: {
    marginTop: 2,
    paddingTop: spacing.gap,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
  },
  label: { flex: 1 },
  // A value that would leave a hint less room wraps below it.
  hintedLabel: { minWidth: 110 },
  value: { maxWidth: '65%', fontVariant: ['tabular-nums'] },
  totalValue: { maxWidth: '75%' },
});
