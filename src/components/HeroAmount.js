import { StyleSheet, View } from 'react-native';

import { colors } from '../constants/colors';
import { textVariants } from '../constants/fonts';
import { leftToRightRow, spacing } from '../constants/layout';
import { useMoney } from '../hooks/useMoney';
import { AppText } from './AppText';

// Longer amounts shrink, so that they fit a 360-point screen.
const FULL_SIZE_CHARACTER_COUNT = 10;

/** A large amount beside its currency, for dark and coloured backgrounds. */
export function HeroAmount({
  amountMinor,
  currency,
  variant = 'detailAmount',
  currencyColor = colors.gold,
}) {
  const { formatAmount, formatMoney, getCurrency } = useMoney();
  const amount = formatAmount(amountMinor, currency);
  const scale = Math.min(1, FULL_SIZE_CHARACTER_COUNT / amount.length);
  const fontSize = Math.round(textVariants[variant].fontSize * scale);
  return (
    <View
      accessible
      aria-label={formatMoney(amountMinor, currency)}
      style={styles.row}
    >
      <AppText variant="title" color={currencyColor}>
        {getCurrency(currency).label}
      </AppText>
      <AppText
        variant={variant}
        color={colors.white}
        maxFontSizeMultiplier={1.15}
        style={{ fontSize }}
      >
        {amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The label is on the left in both languages: before the amount in English, after it in Arabic.
  row: {
    flexDirection: leftToRightRow,
    alignItems: 'baseline',
    gap: spacing.smallGap,
  },
});
