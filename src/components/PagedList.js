import { ActivityIndicator } from 'react-native';

import { colors } from '../constants/colors';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';
import { CardList } from './CardList';
import { QueryFallback, StaleDataBanner, getVisibleData } from './StateViews';

/**
 * A recycled list of cards with every loading state, for a query whose data is an array.
 *
 * @param {object} props
 * @param {object} props.query From `usePagedQuery` or `useQuery`.
 * @param {object[]} [props.leadingItems] Shown before the query's items, such as local drafts.
 * @param {(item: object) => import('react').ReactNode} props.renderRow
 * @param {(item: object) => string} [props.getSectionTitle]
 * @param {import('react').ReactNode} props.empty Shown when the query succeeded with no items.
 * @param {() => Promise} [props.onRefresh] Runs on pull to refresh and on a retry.
 */
export function PagedList({
  query,
  leadingItems = [],
  renderRow,
  getSectionTitle,
  header,
  empty,
  onRefresh = query.refetch,
  onScroll,
}) {
  const refreshProps = usePullToRefresh(onRefresh);
  useRefetchOnFocus(query.refetch);
  const items = getVisibleData(query);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  }

  return (
    <CardList
      items={[...leadingItems, ...(items ?? [])]}
      renderRow={renderRow}
      getSectionTitle={getSectionTitle}
      header={
        <>
          {header}
          {items && <StaleDataBanner query={query} />}
        </>
      }
      empty={items ? empty : null}
      footer={
        <>
          {!items && <QueryFallback query={query} onRetry={onRefresh} />}
          {query.isFetchingNextPage && <ActivityIndicator color={colors.ink} />}
        </>
      }
      onEndReached={loadNextPage}
      onScroll={onScroll}
      {...refreshProps}
    />
  );
}
