import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../api/account';
import { useCustomer } from '../../api/customers';
import { useTransactions } from '../../api/transactions';
import { Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/Header';
import { HeroAmount } from '../../components/HeroAmount';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen, ScreenFooter } from '../../components/Screen';
import { SkeletonBlock } from '../../components/Skeleton';
import {
  MessageState,
  QueryFallbackScreen,
  StaleDataBanner,
  getVisibleData,
} from '../../components/StateViews';
import { TransactionRow } from '../../components/TransactionRow';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { useDates } from '../../hooks/useDates';
import { joinDetails } from '../../utils/bidi';
import { CustomerDetails } from './CustomerDetails';

function LifetimePaid({ amountMinor, currency, paymentCount, lastPaidAt }) {
  const { t } = useTranslation('customers');
  const { formatShortDate } = useDates();
  return (
    <>
      <HeroAmount amountMinor={amountMinor} currency={currency} />
      <Caption color={colors.textOnDark} isCentered>
        {joinDetails(
          t('detail.lifetimePaid'),
          lastPaidAt && t('detail.paymentCount', { count: paymentCount }),
          lastPaidAt &&
            t('detail.lastPaid', { date: formatShortDate(lastPaidAt) }),
        )}
      </Caption>
    </>
  );
}

function LifetimePaidFallback({ query }) {
  const { t } = useTranslation('customers');
  return query.isFetching ? (
    <View style={styles.skeleton}>
      <SkeletonBlock isOnDark width={180} height={44} />
      <SkeletonBlock isOnDark width={120} />
    </View>
  ) : (
    <Caption color={colors.textOnDark} isCentered>
      {t('detail.lifetimePaidUnavailable')}
    </Caption>
  );
}

/** `params.listedCustomer`, a row of the list, shows until the customer `params.id` has loaded. */
export function CustomerDetailScreen({ navigation, route }) {
  const { t } = useTranslation('customers');
  const { can } = useAccount();
  const customerQuery = useCustomer(route.params.id);
  const transactionsQuery = useTransactions({ customerId: route.params.id });
  const refetchCustomer = customerQuery.refetch;
  const refetchTransactions = transactionsQuery.refetch;
  const refetchAll = useCallback(
    options =>
      Promise.all([refetchCustomer(options), refetchTransactions(options)]),
    [refetchCustomer, refetchTransactions],
  );
  const customer = getVisibleData({
    data: customerQuery.data ?? route.params.listedCustomer,
    error: customerQuery.error,
  });

  if (!customer) {
    return (
      <QueryFallbackScreen title={t('detail.title')} query={customerQuery} />
    );
  }
  return (
    <Screen>
      <ScreenHeader
        title={t('detail.title')}
        action={
          <IconButton
            icon="pencil-outline"
            label={t('edit')}
            onPress={() => navigation.navigate('CustomerEditor', { customer })}
          />
        }
      >
        {customer.lifetimePaid ? (
          <LifetimePaid {...customer.lifetimePaid} />
        ) : (
          <LifetimePaidFallback query={customerQuery} />
        )}
      </ScreenHeader>
      <PagedList
        query={{ ...transactionsQuery, refetch: refetchAll }}
        header={
          <>
            {!transactionsQuery.isError && (
              <StaleDataBanner query={customerQuery} />
            )}
            <CustomerDetails customer={customer} />
          </>
        }
        getSectionTitle={() => t('tabs.Transactions')}
        renderRow={transaction => (
          // Without the payer, whom this screen already names, a row leads with what was paid for.
          <TransactionRow
            transaction={{ ...transaction, payerName: null, payerEmail: null }}
            showsDate
          />
        )}
        empty={
          <MessageState
            icon="swap-vertical"
            title={t('detail.noPayments')}
            message={t('detail.noPaymentsMessage')}
          />
        }
      />
      <ScreenFooter>
        {can('invoices') && (
          <Button
            variant="secondary"
            icon="file-document-outline"
            title={t('detail.invoice')}
            onPress={() => navigation.navigate('InvoiceEditor', { customer })}
          />
        )}
        <Button
          icon="dialpad"
          title={t('detail.charge')}
          onPress={() =>
            navigation.popTo('Home', { screen: 'Charge', params: { customer } })
          }
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.gap },
});
