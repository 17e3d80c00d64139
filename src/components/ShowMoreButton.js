import { useTranslation } from 'react-i18next';

import { Button } from './Button';

/** Loads the next page of a paged `query`, for rows that are not in a PagedList. */
export function ShowMoreButton({ query, title }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="text"
      title={title ?? t('actions.showMore')}
      isLoading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
