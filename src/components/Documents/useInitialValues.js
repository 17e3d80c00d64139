import { useState } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';

/**
 * Returns an editor's initial values, or null while its source loads. `buildValues` receives the
 * data of `sourceQuery`, or undefined if that query is disabled. A later refetch changes nothing.
 */
export function useInitialValues(sourceQuery, buildValues) {
  const isOnline = useIsOnline();
  const { data, isEnabled, isFetching } = sourceQuery;
  const [initialValues, setInitialValues] = useState(null);
  // Saving replaces every field, so a cached copy is used only when no newer one is coming.
  const isSourceReady = Boolean(data) && !(isOnline && isFetching);
  if (!initialValues && (!isEnabled || isSourceReady)) {
    setInitialValues(buildValues(data));
  }
  return initialValues;
}
