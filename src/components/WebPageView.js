import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spinner } from './Spinner';

/**
 * Shows `Page`, an adapter with the props of WebPage, under a spinner until it has loaded.
 * After a load error it shows `renderFailure(reload)` instead.
 */
export function WebPageView({ Page, renderFailure, style, ...pageProps }) {
  const [status, setStatus] = useState('loading');
  if (status === 'failed') {
    return renderFailure(() => setStatus('loading'));
  }
  return (
    <View style={[styles.page, style]}>
      <Page
        {...pageProps}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
      />
      {status === 'loading' && <Spinner />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
