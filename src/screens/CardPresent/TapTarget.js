import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { colors, gradients } from '../../constants/colors';
import { radii } from '../../constants/layout';

const PULSE_DURATION_MS = 1800;
const DISC_RATIO = 0.5;
const RING_RATIOS = [1, 0.75];

function buildCircle(diameter) {
  return { width: diameter, height: diameter };
}

function Pulse({ size }) {
  const progress = useSharedValue(0);

  useEffect(() => {
    const easing = Easing.out(Easing.quad);
    progress.set(
      withRepeat(withTiming(1, { duration: PULSE_DURATION_MS, easing }), -1),
    );
    return () => cancelAnimation(progress);
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.4 * (1 - progress.value),
    transform: [{ scale: DISC_RATIO + (1 - DISC_RATIO) * progress.value }],
  }));
  return (
    <Animated.View
      style={[styles.circle, styles.pulse, buildCircle(size), animatedStyle]}
    />
  );
}

/**
 * The disc and rings of Tap to Pay.
 * @param {{size: number, icon?: string, appearance: 'pulsing'|'busy'|'stopped'}} props
 */
export function TapTarget({ size, icon, appearance }) {
  const isMotionReduced = useReducedMotion();
  const isStopped = appearance === 'stopped';
  return (
    <View aria-hidden style={[styles.frame, buildCircle(size)]}>
      {RING_RATIOS.map(ratio => (
        <View
          key={ratio}
          style={[
            styles.circle,
            isStopped ? styles.stoppedRing : styles.ring,
            buildCircle(size * ratio),
          ]}
        />
      ))}
      {appearance === 'pulsing' && !isMotionReduced && <Pulse size={size} />}
      <View
        style={[styles.circle, styles.disc, buildCircle(size * DISC_RATIO)]}
      >
        {!isStopped && <Gradient colors={gradients.gold} />}
        {icon ? (
          <Icon
            name={icon}
            size={Math.round(size * (isStopped ? 0.22 : 0.28))}
            color={isStopped ? colors.goldOnDark : colors.ink}
          />
        ) : (
          <ActivityIndicator size="large" color={colors.ink} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  circle: { position: 'absolute', borderRadius: radii.pill },
  ring: { backgroundColor: colors.headerCircle },
  stoppedRing: { backgroundColor: colors.surfaceOnDark, opacity: 0.5 },
  pulse: { backgroundColor: colors.gold },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.ink,
  },
});
