import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { apiClient } from './src/api/client';
import { clearPersistedCache } from './src/api/queryCache';
import { QueryProvider } from './src/api/QueryProvider';
import { restoreSession, useSessionId } from './src/api/session';
import { ConfirmProvider } from './src/components/ConfirmDialog';
import { LaunchView } from './src/components/LaunchView';
import { RecoveryView } from './src/components/RecoveryView';
import { ToastHost } from './src/components/Toast';
import { AdaptersContext } from './src/hooks/useAdapters';
import './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';

function SessionRoot() {
  const sessionId = useSessionId();
  return (
    <QueryProvider key={sessionId} sessionId={sessionId}>
      <ConfirmProvider>
        <RootNavigator isSignedIn={sessionId !== null} />
      </ConfirmProvider>
    </QueryProvider>
  );
}

/**
 * @param {object} props
 * @param {string} props.apiUrl
 * @param {import('./src/hooks/useAdapters').Adapters} props.adapters
 */
export default function App({ apiUrl, adapters }) {
  const [isSessionRestored, setIsSessionRestored] = useState(false);

  useEffect(() => {
    apiClient.defaults.baseURL = apiUrl;
    restoreSession(adapters.secureStorage).finally(() =>
      setIsSessionRestored(true),
    );
  }, [apiUrl, adapters]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <ErrorBoundary
              FallbackComponent={RecoveryView}
              // A cached response that caused the error would cause it again after every restart.
              onError={clearPersistedCache}
            >
              {isSessionRestored ? <SessionRoot /> : <LaunchView />}
            </ErrorBoundary>
            <ToastHost />
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
