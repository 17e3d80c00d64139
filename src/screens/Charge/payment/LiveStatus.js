import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { colors } from '../../../constants/colors';
import { radii, sizes, spacing } from '../../../constants/layout';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { joinDetails } from '../../../utils/bidi';
import { describeFailure } from '../../../utils/paymentText';
import { isCardMethod } from '../tracking/paymentStatus';

function PulsingDot() {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.35, { duration: 800 }), -1, true);
  }, [opacity]);
  return <Animated.View style={[styles.dot, pulseStyle]} />;
}

function useStatusText({ charge, retryCount }, status) {
  const { t } = useTranslation('charge');
  const isOnline = useIsOnline();
  const { transaction } = charge;
  if (!isOnline || retryCount > 0) {
    return t('live.reconnecting');
  }
  if (status !== 'waiting') {
    return t(`statuses.${status}`);
  }
  if (transaction?.state === 'failed' && !isCardMethod(transaction.method)) {
    const { title } = describeFailure(transaction.failureCode);
    return joinDetails(title, t('live.canRetry'));
  }
  return t(charge.openedAt ? 'live.opened' : 'statuses.waiting');
}

/** What the customer is doing on the payment page. */
export function LiveStatus({ payment, status }) {
  return (
    <View aria-live="polite" style={styles.pill}>
      <PulsingDot />
      <AppText variant="chip" color={colors.goldOnDark} style={styles.text}>
        {useStatusText(payment, status)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.chip + 4,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 4,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.gold,
    backgroundColor: colors.goldSurfaceOnDark,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smallGap,
  },
  dot: {
    width: 9,
    height: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.goldOnDark,
  },
  text: { flexShrink: 1 },
});
