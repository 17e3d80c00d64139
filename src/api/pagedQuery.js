import { useInfiniteQuery } from '@tanstack/react-query';

import { apiClient } from './client';

const listItems = data => data.pages.flatMap(page => page.items);

/** Reads a `{items, nextCursor}` list. `data` is the loaded items; `params.q` is a search. */
export function usePagedQuery({ queryKey, url, params = {}, ...options }) {
  const isSearch = Boolean(params.q);
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      apiClient.get(url, { params: { ...params, cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: listItems,
    ...(isSearch && { meta: { isTransient: true }, gcTime: 60000 }),
    ...options,
  });
}
