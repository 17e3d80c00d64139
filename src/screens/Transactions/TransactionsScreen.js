import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTotals } from '../../api/reports';
import { transactionKeys, useTransactions } from '../../api/transactions';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TransactionRow } from '../../components/TransactionRow';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { useDates } from '../../hooks/useDates';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { EmptyTransactions } from './EmptyTransactions';
import { NO_FILTERS, buildParams, getEffectiveRange } from './filters';
import { FilterSheet } from './FilterSheet';
import { ListToolbar } from './ListToolbar';
import { RangeSheet } from './RangePicker';
import { SearchTotals } from './SearchTotals';
import { TotalsCard } from './TotalsCard';

function TransactionsHeader({
  isSearching,
  hasFilters,
  onToggleSearch,
  onOpenFilters,
  children,
}) {
  const { t } = useTranslation('transactions');
  const actions = (
    <>
      <IconButton
        icon={isSearching ? 'close' : 'magnify'}
        label={t(isSearching ? 'search.close' : 'actions.search')}
        onPress={onToggleSearch}
      />
      <IconButton
        icon="tune-variant"
        variant={hasFilters ? 'gold' : 'onDark'}
        label={t('filters.title')}
        onPress={onOpenFilters}
      />
    </>
  );
  return (
    <TabHeader title={t('tabs.Transactions')} actions={actions}>
      {children}
    </TabHeader>
  );
}

/** The totals scroll away with the list, beneath a pinned copy of the header's bar. */
export function TransactionsScreen() {
  const { t } = useTranslation('transactions');
  const dates = useDates();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isSearching, setIsSearching] = useState(false);
  const [typedText, setTypedText] = useState('');
  const [openSheet, setOpenSheet] = useState(null);
  const [isScrolled, setIsScrolled] = useState(false);

  const searchText = useDebouncedValue(typedText.trim());
  const range = getEffectiveRange(filters, searchText);
  const params = buildParams(filters, searchText, dates);
  const transactions = useTransactions(
    params,
    filters.range ? {} : { queryKey: transactionKeys.recent(params) },
  );
  const totals = useTotals(params);
  useRefetchOnFocus(totals.refetch);

  const setRange = nextRange => setFilters({ ...filters, range: nextRange });
  const totalsProps = {
    query: totals,
    range,
    onPressRange: () => setOpenSheet('range'),
  };
  const headerProps = {
    isSearching,
    hasFilters: Boolean(
      filters.state || filters.method || filters.member || filters.store,
    ),
    onOpenFilters: () => setOpenSheet('filters'),
    onToggleSearch() {
      setIsSearching(!isSearching);
      setTypedText('');
    },
  };

  function clearSearchAndFilters() {
    setTypedText('');
    setFilters(NO_FILTERS);
  }

  const listHeader = (
    <>
      {!isSearching && (
        <View style={styles.fullWidth}>
          <TransactionsHeader {...headerProps}>
            <TotalsCard
              params={params}
              // A failed list has its own button, which also reloads the totals.
              hasRetry={!transactions.isLoadingError}
              {...totalsProps}
            />
          </TransactionsHeader>
        </View>
      )}
      <ListToolbar
        filters={filters}
        params={params}
        hasRows={transactions.data?.length > 0}
        onChangeFilters={setFilters}
      />
    </>
  );

  return (
    <Screen>
      {isSearching && (
        <TransactionsHeader {...headerProps}>
          <SearchField
            autoFocus
            placeholder={t('search.placeholder')}
            value={typedText}
            onChangeText={setTypedText}
          />
          <SearchTotals {...totalsProps} />
        </TransactionsHeader>
      )}
      <PagedList
        query={transactions}
        header={listHeader}
        renderRow={transaction => <TransactionRow transaction={transaction} />}
        getSectionTitle={({ createdAt }) => dates.formatDayHeading(createdAt)}
        empty={
          <EmptyTransactions
            params={params}
            onClear={clearSearchAndFilters}
            onShowAllDates={() => setRange({ preset: 'allTime' })}
          />
        }
        onRefresh={() =>
          Promise.all([transactions.refetch(), totals.refetch()])
        }
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
      />
      {isScrolled && !isSearching && (
        <View style={styles.pinned}>
          <TransactionsHeader {...headerProps} />
        </View>
      )}
      <RangeSheet
        range={range}
        onChange={setRange}
        isOpen={openSheet === 'range'}
        onClose={() => setOpenSheet(null)}
      />
      <FilterSheet
        filters={filters}
        range={range}
        onChange={setFilters}
        isOpen={openSheet === 'filters'}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding of the list and of its header.
  fullWidth: {
    marginHorizontal: -spacing.gutter,
    marginTop: -spacing.smallGap,
  },
  pinned: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    borderBottomLeftRadius: radii.tabHeader,
    borderBottomRightRadius: radii.tabHeader,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
});
