import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../constants/colors';
import { radii, spacing } from '../constants/layout';
import { useIsCompact } from '../hooks/useIsCompact';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { ScreenHeader } from './Header';
import { IconTile } from './Icon';
import { Screen, ScreenBody } from './Screen';
import { SkeletonRows } from './Skeleton';
import { getErrorMessage } from './Toast';

/** An icon, a sentence and an optional action: the layout of every empty or failed state. */
export function MessageState({
  icon,
  tone,
  title,
  message,
  actionLabel,
  onAction,
  children,
}) {
  const isCompact = useIsCompact();
  return (
    <View style={[styles.state, isCompact && styles.compactState]}>
      <View style={styles.halo}>
        <IconTile name={icon} tone={tone} size={isCompact ? 52 : 68} isRound />
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} isCentered>
        {message}
      </AppText>
      {onAction && (
        <Button title={actionLabel} onPress={onAction} style={styles.action} />
      )}
      {children}
    </View>
  );
}

export function NoResultsState({ onClear }) {
  const { t } = useTranslation();
  return (
    <MessageState
      icon="magnify"
      title={t('noResults.title')}
      message={t(onClear ? 'noResults.message' : 'noResults.searchMessage')}
      actionLabel={t('actions.clear')}
      onAction={onClear}
    />
  );
}

export function OfflineState() {
  const { t } = useTranslation();
  return (
    <MessageState
      icon="cloud-off-outline"
      title={t('offline.title')}
      message={t('offline.message')}
    />
  );
}

/** A failed load, with a retry button. */
export function ErrorState({ title, onRetry, ...stateProps }) {
  const { t } = useTranslation();
  return (
    <MessageState
      icon="alert-circle-outline"
      tone="error"
      title={title ?? t('errors.title')}
      actionLabel={t('actions.retry')}
      onAction={onRetry}
      {...stateProps}
    />
  );
}

/** What to show for a `query` that has no data: offline, refused, failed or loading. */
export function QueryFallback({
  query,
  skeleton = <SkeletonRows />,
  onRetry = query.refetch,
}) {
  const { t } = useTranslation();
  const { error } = query;
  if (query.isPaused) {
    return <OfflineState />;
  }
  if (!error || query.isFetching) {
    return skeleton;
  }
  if (isRefused(error)) {
    const isForbidden = error.status === 403;
    return (
      <MessageState
        icon={isForbidden ? 'lock-outline' : 'file-search-outline'}
        title={t(`errors.${isForbidden ? 'forbidden' : 'notFound'}Title`)}
        message={error.message}
      />
    );
  }
  return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
}

/** A whole pushed screen, for as long as its `query` has no data. */
export function QueryFallbackScreen({ title, query }) {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenBody>
        <QueryFallback query={query} />
      </ScreenBody>
    </Screen>
  );
}

function isRefused(error) {
  return error?.status === 403 || error?.status === 404;
}

/** Returns the data of `query`, or undefined once the server has refused to show it. */
export function getVisibleData(query) {
  return isRefused(query.error) ? undefined : query.data;
}

/** Says that cached data is showing because the last refetch failed. */
export function StaleDataBanner({ query }) {
  const { t } = useTranslation();
  return query.isError && !query.isPaused ? (
    <Banner
      icon="refresh"
      message={t('errors.refreshFailed')}
      onPress={() => query.refetch()}
    />
  ) : null;
}

/** Renders `children(data)` once `query` has data, and QueryFallback until then. */
export function QueryContent({ query, skeleton, children }) {
  const data = getVisibleData(query);
  if (data === undefined) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return (
    <>
      <StaleDataBanner query={query} />
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    paddingHorizontal: 24,
    paddingVertical: 32,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.smallGap,
  },
  compactState: { paddingVertical: 14 },
  halo: {
    marginBottom: spacing.smallGap,
    padding: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.pageCircle,
  },
  action: { marginTop: spacing.gap, minWidth: 200, paddingHorizontal: 28 },
});
