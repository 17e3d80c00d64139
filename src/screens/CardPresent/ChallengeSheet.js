import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/Icon';
import { ErrorState } from '../../components/StateViews';
import { WebPageView } from '../../components/WebPageView';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { useAdapters } from '../../hooks/useAdapters';

/**
 * The bank's 3-D Secure check, shown while mounted. `onFinish` receives 'completed' when the page
 * returns, 'cancelled' when the merchant closes it, and 'unknown' when they ask for the result
 * after a load error. Only the server knows whether the check passed.
 */
export function ChallengeSheet({ challengeUrl, returnUrl, onFinish }) {
  const { t } = useTranslation('cardPresent');
  const { ChallengePage } = useAdapters().cardEntry;
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  const cancelChallenge = () => onFinish('cancelled');

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={cancelChallenge}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + spacing.gutter }]}
      >
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <IconTile name="shield-lock-outline" />
            <View style={styles.fill}>
              <AppText role="heading" variant="title">
                {t('challenge.title')}
              </AppText>
              <Caption>{t('challenge.hint')}</Caption>
            </View>
            <Button
              variant="text"
              title={t('actions.cancel')}
              onPress={cancelChallenge}
            />
          </View>
          <WebPageView
            Page={ChallengePage}
            url={challengeUrl}
            returnUrl={returnUrl}
            onReturn={() => onFinish('completed')}
            renderFailure={reload => (
              <ErrorState
                icon="cloud-off-outline"
                title={t('challenge.failedTitle')}
                message={t('challenge.failedMessage')}
                onRetry={reload}
              >
                <Button
                  variant="text"
                  title={t('challenge.checkPayment')}
                  onPress={() => onFinish('unknown')}
                />
              </ErrorState>
            )}
          />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheet: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    paddingStart: spacing.gutter,
    paddingVertical: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
  },
  fill: { flex: 1 },
});
