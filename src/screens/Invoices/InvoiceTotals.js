import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../api/account';
import { useInvoiceTotals } from '../../api/invoices';
import { AppText, Caption } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useMoney } from '../../hooks/useMoney';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { joinDetails } from '../../utils/bidi';

// Longer amounts use smaller type, so that two fit a 360-point screen.
const FULL_SIZE_CHARACTER_COUNT = 10;

function Figure({ label, count, amount, variant, color }) {
  return (
    <View accessible style={styles.figure}>
      <Caption>{joinDetails(label, count > 0 && String(count))}</Caption>
      <AppText variant={variant} color={color}>
        {amount}
      </AppText>
    </View>
  );
}

function TotalsCard() {
  const { t } = useTranslation('invoices');
  const { formatAmount, formatMoney } = useMoney();
  const hasLargeText = useHasLargeText();
  const { data: totals, isError, refetch } = useInvoiceTotals();
  useRefetchOnFocus(refetch);

  if (!totals && isError) {
    return (
      <Banner
        icon="refresh"
        message={t('totals.failed')}
        onPress={() => refetch()}
      />
    );
  }
  if (!totals || totals.outstandingCount + totals.unconvertedCount === 0) {
    return null;
  }
  const outstanding = formatAmount(totals.outstandingMinor, totals.currency);
  const variant =
    outstanding.length > FULL_SIZE_CHARACTER_COUNT ? 'bodyStrong' : 'title';
  return (
    <Card style={styles.card}>
      <View style={[styles.figures, hasLargeText && styles.wrapping]}>
        <Figure
          label={t('totals.outstanding')}
          variant={variant}
          count={totals.outstandingCount}
          amount={formatMoney(totals.outstandingMinor, totals.currency)}
        />
        {!hasLargeText && <View style={styles.divider} />}
        <Figure
          label={t('totals.overdue')}
          variant={variant}
          count={totals.overdueCount}
          amount={formatMoney(totals.overdueMinor, totals.currency)}
          color={totals.overdueCount > 0 ? colors.error : colors.ink}
        />
      </View>
      {totals.isIndicative && <Caption>{t('totals.indicative')}</Caption>}
      {totals.unconvertedCount > 0 && (
        <Caption>
          {t('totals.unconverted', { total: totals.unconvertedCount })}
        </Caption>
      )}
    </Card>
  );
}

/** A card of outstanding and overdue amounts. Empty for staff, and while nothing is owed. */
export function InvoiceTotals() {
  return useAccount().can('invoices') ? <TotalsCard /> : null;
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.gap, gap: 4 },
  figures: { flexDirection: 'row', gap: spacing.gap },
  wrapping: { flexWrap: 'wrap', rowGap: 4 },
  figure: { flexGrow: 1, flexShrink: 1 },
  divider: { width: 1, backgroundColor: colors.divider },
});
