import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  useProcessorStatus,
  useStartProcessorConnect,
} from '../../api/merchant';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ScreenHeader } from '../../components/Header';
import { OnlineButton } from '../../components/OnlineButton';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { ErrorState, QueryFallback } from '../../components/StateViews';
import { getErrorMessage, showToast } from '../../components/Toast';
import { WebPageView } from '../../components/WebPageView';
import { spacing } from '../../constants/layout';
import { useAdapters } from '../../hooks/useAdapters';
import { ProcessorState } from './ProcessorState';
import { StepProgress } from './StepProgress';

/** The processor's own onboarding pages. */
function ConnectPage({ onReturn, onRetry }) {
  const { t } = useTranslation('onboarding');
  const { WebPage } = useAdapters();
  const paddingBottom = useSafeAreaInsets().bottom;
  const { mutate, data: session, error } = useStartProcessorConnect();

  useEffect(() => mutate(), [mutate]);

  const renderFailure = message => (
    <ErrorState
      icon="cloud-off-outline"
      title={t('connect.failedTitle')}
      message={message}
      onRetry={onRetry}
    />
  );

  if (error) {
    return renderFailure(getErrorMessage(error));
  }
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {session ? (
        <WebPageView
          Page={WebPage}
          url={session.url}
          returnUrl={session.returnUrl}
          onReturn={onReturn}
          renderFailure={() => renderFailure(t('connect.failedMessage'))}
          style={{ paddingBottom }}
        />
      ) : (
        <Spinner />
      )}
    </KeyboardAvoidingView>
  );
}

/** The status after the processor's pages have returned. It closes once that is enabled. */
function ConnectResult({ navigation, onReopen }) {
  const { t } = useTranslation('onboarding');
  const query = useProcessorStatus();
  const status = query.isFetchedAfterMount ? query.data : undefined;

  useEffect(() => {
    if (status === 'enabled') {
      showToast(t('connect.enabled'));
      navigation.goBack();
    }
  }, [navigation, status, t]);

  if (!status || status === 'enabled') {
    return (
      <View style={styles.fill}>
        <QueryFallback query={query} skeleton={<Spinner />} />
      </View>
    );
  }
  return (
    <>
      <ScreenBody>
        <ProcessorState status={status} />
        <Button
          variant="text"
          title={t('connect.finishLater')}
          onPress={navigation.goBack}
        />
      </ScreenBody>
      <ScreenFooter>
        <OnlineButton
          title={t(`processor.${status}.action`)}
          onPress={onReopen}
        />
      </ScreenFooter>
    </>
  );
}

export function ProcessorConnectScreen({ navigation, route }) {
  const { t } = useTranslation('onboarding');
  const [hasReturned, setHasReturned] = useState(false);
  const [retryCount, setRetryCount] = useState(0);
  return (
    <Screen>
      <ScreenHeader
        title={t('processor.title')}
        action={
          hasReturned ? null : (
            <Chip
              isOnDark
              title={t('connect.later')}
              onPress={() => navigation.goBack()}
            />
          )
        }
      >
        {route.params?.isOnboarding && (
          <StepProgress step="processor" style={styles.progress} />
        )}
      </ScreenHeader>
      {hasReturned ? (
        <ConnectResult
          navigation={navigation}
          onReopen={() => setHasReturned(false)}
        />
      ) : (
        <ConnectPage
          key={retryCount}
          onReturn={() => setHasReturned(true)}
          onRetry={() => setRetryCount(retryCount + 1)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
});
