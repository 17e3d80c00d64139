import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { useDocumentPayments } from '../../components/Documents/useDocumentPayments';
import { ListRow } from '../../components/ListRow';
import { SettingRow } from '../../components/SettingRow';
import { ShowMoreButton } from '../../components/ShowMoreButton';
import { SkeletonRows } from '../../components/Skeleton';
import { TransactionRow } from '../../components/TransactionRow';
import { spacing } from '../../constants/layout';
import { useMoney } from '../../hooks/useMoney';

function TotalsRow({ link }) {
  const { t } = useTranslation('links');
  const { formatMoney } = useMoney();
  const { currency, paymentCount, paymentTotalMinor, refundedMinor } = link;
  const refunded = formatMoney(refundedMinor, currency);
  return (
    <View accessible style={styles.totals}>
      <View style={styles.count}>
        <AppText variant="bodyStrong">
          {t('paymentCount', { count: paymentCount })}
        </AppText>
        {refundedMinor > 0 && (
          <Caption>{t('detail.refunded', { amount: refunded })}</Caption>
        )}
      </View>
      <AppText variant="title">
        {formatMoney(paymentTotalMinor, currency)}
      </AppText>
    </View>
  );
}

/** The count and total of a link's payments, above every attempt to pay it. */
export function LinkPayments({ link, refetchInterval }) {
  const { t } = useTranslation('links');
  const query = useDocumentPayments(link, { refetchInterval });
  const isMissingPayments = !query.data && link.paymentCount > 0;
  const isAwaitingPayment = link.state === 'active' && link.paymentCount === 0;

  if (!isAwaitingPayment && !isMissingPayments && !query.data?.length) {
    return null;
  }
  if (isMissingPayments && query.isLoading) {
    return <SkeletonRows rowCount={2} />;
  }
  return (
    <RowGroup>
      {link.paymentCount > 0 && <TotalsRow link={link} />}
      {isAwaitingPayment && (
        <ListRow
          icon="cash-clock"
          title={t('detail.noPayments')}
          subtitle={t('detail.noPaymentsHint')}
          subtitleLineCount={2}
        />
      )}
      {isMissingPayments && (
        <SettingRow
          icon={query.isPaused ? 'cloud-off-outline' : 'refresh'}
          title={t(query.isPaused ? 'offline.message' : 'errors.title')}
          onPress={query.isPaused ? undefined : () => query.refetch()}
        />
      )}
      {query.data?.map(transaction => (
        <TransactionRow
          key={transaction.id}
          // Every row would repeat the link's title; without it a row names the card.
          transaction={{ ...transaction, title: '' }}
          showsDate
        />
      ))}
      {query.hasNextPage && <ShowMoreButton query={query} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  totals: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  count: { flex: 1 },
});
