import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors } from '../constants/colors';
import { radii, spacing } from '../constants/layout';
import { useContentInset } from '../hooks/useInsets';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';
import { SectionLabel } from './AppText';
import { Divider } from './Card';
import { QueryFallback, StaleDataBanner, getVisibleData } from './StateViews';

/** Marks the first and last item of each run of items that share a section title. */
function buildEntries(items, getSectionTitle) {
  const titles = items.map(getSectionTitle);
  return items.map((item, index) => ({
    item,
    sectionTitle: titles[index],
    isFirst: index === 0 || titles[index - 1] !== titles[index],
    isLast: index === items.length - 1 || titles[index + 1] !== titles[index],
  }));
}

function Entry({ entry: { sectionTitle, isFirst, isLast }, children }) {
  return (
    <View>
      {isFirst && sectionTitle ? (
        <SectionLabel role="heading" style={styles.sectionTitle}>
          {sectionTitle}
        </SectionLabel>
      ) : null}
      <View
        style={[styles.row, isFirst && styles.first, isLast && styles.last]}
      >
        {!isFirst && <Divider isInset />}
        {children}
      </View>
    </View>
  );
}

/**
 * A recycled list of cards with every loading state, for a query whose data is an array.
 *
 * @param {object} props
 * @param {object} props.query From `usePagedQuery` or `useQuery`.
 * @param {object[]} [props.leadingItems] Shown before the query's items, such as local drafts.
 * @param {(item: object) => import('react').ReactNode} props.renderRow
 * @param {(item: object) => string} [props.getSectionTitle]
 * @param {import('react').ReactNode} props.empty Shown when the query succeeded with no items.
 */
export function PagedList({
  query,
  leadingItems = [],
  renderRow,
  getSectionTitle = () => '',
  header,
  empty,
  onRefresh = query.refetch,
  onScroll,
}) {
  const paddingBottom = useContentInset();
  const refreshProps = usePullToRefresh(onRefresh);
  useRefetchOnFocus(query.refetch);
  const items = getVisibleData(query);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      data={buildEntries([...leadingItems, ...(items ?? [])], getSectionTitle)}
      keyExtractor={entry => entry.item.id}
      renderItem={({ item: entry }) => (
        <Entry entry={entry}>{renderRow(entry.item)}</Entry>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {items && <StaleDataBanner query={query} />}
        </View>
      }
      ListEmptyComponent={items ? empty : null}
      ListFooterComponent={
        <>
          {!items && <QueryFallback query={query} />}
          {query.isFetchingNextPage && <ActivityIndicator color={colors.ink} />}
        </>
      }
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // New rows arrive at the top and must be seen.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      onScroll={onScroll}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  header: { paddingVertical: spacing.smallGap, gap: spacing.smallGap },
  sectionTitle: { marginBottom: spacing.smallGap },
  row: {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    marginBottom: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
