import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScreenHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ErrorState, OfflineState } from '../../components/StateViews';
import { WebPageView } from '../../components/WebPageView';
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
  return (
    <WebPageView
      Page={WebPage}
      url={buildPreviewUrl(url, i18n.language)}
      renderFailure={reload => (
        <ErrorState message={t('errors.network')} onRetry={reload} />
      )}
      style={[styles.page, { marginBottom }]}
    />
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
        <OfflineState />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    marginHorizontal: spacing.smallGap,
    marginTop: spacing.smallGap,
    borderRadius: radii.innerHeader,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
});
