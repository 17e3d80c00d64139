import { useState } from 'react';

import { useIsOnline } from './useIsOnline';

/** Returns `refreshing` and `onRefresh` props. Background refetches show no spinner. */
export function usePullToRefresh(refetch) {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing && isOnline, onRefresh: refresh };
}
