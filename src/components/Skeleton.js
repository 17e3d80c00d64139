import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors } from '../constants/colors';
import { radii, spacing } from '../constants/layout';
import { RowGroup } from './Card';

/** A pulsing placeholder for text or an icon that is loading. */
export function SkeletonBlock({ width, height = 12, isOnDark = false }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.5, { duration: 700 }), -1, true);
  }, [opacity]);
  const backgroundColor = isOnDark ? colors.borderOnDark : colors.skeleton;
  return (
    <Animated.View
      style={[styles.block, { width, height, backgroundColor }, pulseStyle]}
    />
  );
}

export function SkeletonRows({ rowCount = 5 }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={42} height={42} />
            <View style={styles.lines}>
              <SkeletonBlock width="70%" />
              <SkeletonBlock width="45%" height={10} />
            </View>
            <SkeletonBlock width={64} />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.tile },
  row: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: 13,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  lines: { flex: 1, gap: spacing.smallGap },
});
