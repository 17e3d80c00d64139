import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { colors } from '../constants/colors';
import { leftToRightRow, radii, spacing } from '../constants/layout';
import { extractDigits } from '../utils/digits';
import { playHaptic } from '../utils/haptics';
import { AppText, Caption } from './AppText';

export const CODE_LENGTH = 6;
const SHAKE_OFFSETS = [-8, 8, -6, 6, 0];

/** Six boxes over one hidden input, so that paste and autofill work. It shakes on a new `error`. */
export function CodeInput({ value, onChange, error }) {
  const { t } = useTranslation();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.value }],
  }));

  useEffect(() => {
    if (error) {
      playHaptic('error');
      offset.value = withSequence(
        ...SHAKE_OFFSETS.map(target => withTiming(target, { duration: 55 })),
      );
    }
  }, [error, offset]);

  function handleChangeText(text) {
    const digits = extractDigits(text);
    // A digit that is typed or pasted after a refused code starts a new one.
    const isNewCode = Boolean(error) && digits.length > CODE_LENGTH;
    const start = isNewCode ? CODE_LENGTH : 0;
    onChange(digits.slice(start, start + CODE_LENGTH));
  }

  return (
    <View style={styles.field}>
      <Animated.View style={[styles.boxes, shakeStyle]}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.box,
              index === value.length && styles.activeBox,
              Boolean(error) && styles.invalidBox,
            ]}
          >
            <AppText variant="key">{value[index]}</AppText>
          </View>
        ))}
        <TextInput
          aria-label={t('codeInput')}
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          inputMode="numeric"
          value={value}
          onChangeText={handleChangeText}
          style={styles.input}
        />
      </Animated.View>
      {error ? (
        <Caption role="alert" color={colors.error} isCentered>
          {error}
        </Caption>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.smallGap },
  boxes: { flexDirection: leftToRightRow, gap: spacing.smallGap },
  box: {
    flex: 1,
    minHeight: 60,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  activeBox: { borderColor: colors.ink },
  invalidBox: { borderColor: colors.error },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.02,
    color: 'transparent',
  },
});
