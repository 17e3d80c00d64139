import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ScreenHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { MessageState } from '../../components/StateViews';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { useAdapters } from '../../hooks/useAdapters';
import { useBottomMargin } from '../../hooks/useInsets';
import { useIsOnline } from '../../hooks/useIsOnline';

/** With `preview=1` the page cannot take a payment and does not count as opened. */
function buildPreviewUrl(url, language) {
  const [pageUrl] = url.split('?');
  return `${pageUrl}?preview=1&lang=${language}`;
}

function PreviewPage({ url }) {
  const { t, i18n } = useTranslation();
  const { WebPage } = useAdapters();
  const marginBottom = useBottomMargin();
  const [status, setStatus] = useState('loading');

  if (status === 'failed') {
    return (
      <MessageState
        icon="alert-circle-outline"
        tone="error"
        title={t('errors.title')}
        message={t('errors.network')}
        actionLabel={t('actions.retry')}
        onAction={() => setStatus('loading')}
      />
    );
  }
  return (
    <View style={[styles.page, { marginBottom }]}>
      <WebPage
        url={buildPreviewUrl(url, i18n.language)}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
      />
      {status === 'loading' && (
        <ActivityIndicator
          aria-label={t('loading')}
          size="large"
          color={colors.goldOnLight}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

/** The customer's page at `route.params.url`, as the merchant's preview. */
export function PagePreviewScreen({ route }) {
  const { t } = useTranslation('links');
  return (
    <Screen>
      <ScreenHeader title={t('preview.title')} />
      {useIsOnline() ? (
        <PreviewPage url={route.params.url} />
      ) : (
        <MessageState
          icon="cloud-off-outline"
          title={t('offline.title')}
          message={t('offline.message')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    marginHorizontal: spacing.smallGap,
    marginTop: spacing.smallGap,
    borderRadius: radii.innerHeader,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
