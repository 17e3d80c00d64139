import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption, SectionLabel } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useMoney } from '../../hooks/useMoney';

// Three columns of longer figures do not fit a 360-point screen.
const THREE_COLUMN_CHARACTER_COUNT = 9;

function GroupRow({ group, currency, isStore }) {
  const { t } = useTranslation('transactions');
  const { formatAmount, formatMoney } = useMoney();
  const figures = [
    ['totals.gross', group.grossMinor],
    ['totals.fees', -group.feeMinor],
    ['totals.refunds', -group.refundedMinor],
    ['summary.tips', group.tipMinor],
    ['summary.vat', group.taxMinor],
  ];
  const hasTwoColumns =
    useHasLargeText() ||
    formatAmount(group.grossMinor, currency).length >
      THREE_COLUMN_CHARACTER_COUNT;
  return (
    <View accessible>
      <ListRow
        icon={isStore ? 'storefront-outline' : undefined}
        leading={<Avatar name={group.name} />}
        title={group.name}
        subtitle={t('totals.paymentCount', { count: group.paymentCount })}
        value={formatMoney(group.netMinor, currency)}
        trailing={<Caption>{t('breakdown.net')}</Caption>}
      />
      <View style={styles.figures}>
        {figures.map(([labelKey, amountMinor]) => (
          <View
            key={labelKey}
            style={[styles.figure, hasTwoColumns && styles.wideFigure]}
          >
            <Caption>{t(labelKey)}</Caption>
            <AppText variant="bodyMedium">
              {formatAmount(amountMinor, currency)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

/** @param {{kind: 'stores'|'members', summary: import('../../api/reports').ReportSummary}} props */
export function SummaryGroups({ kind, summary }) {
  const { t } = useTranslation('transactions');
  return (
    <>
      <SectionLabel role="heading">{t(`summary.${kind}`)}</SectionLabel>
      <RowGroup>
        {summary[kind].map(group => (
          <GroupRow
            key={group.id}
            group={group}
            currency={summary.currency}
            isStore={kind === 'stores'}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  figures: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: 14,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.smallGap,
  },
  figure: {
    minWidth: '33%',
    paddingEnd: spacing.smallGap,
    alignItems: 'flex-start',
  },
  wideFigure: { minWidth: '50%' },
});
