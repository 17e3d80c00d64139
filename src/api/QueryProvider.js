import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '../hooks/useAdapters';
import {
  clearPersistedCache,
  createPersistOptions,
  createQueryClient,
} from './queryCache';
import { getSession } from './session';

function subscribeToForeground(setFocused) {
  const subscription = AppState.addEventListener('change', state =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
}

/** One persisted cache per session. Mount it with `key={sessionId}`. */
export function QueryProvider({ sessionId, children }) {
  const { network } = useAdapters();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(sessionId));

  useEffect(() => {
    onlineManager.setEventListener(network.subscribe);
    focusManager.setEventListener(subscribeToForeground);
  }, [network]);

  useEffect(
    () => () => {
      // Android also unmounts the app with its activity, and the cache must outlive that.
      if (getSession()?.id !== sessionId) {
        clearPersistedCache();
      }
    },
    [sessionId],
  );

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
