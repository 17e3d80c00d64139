import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** A button that shows it is pressed or disabled. `label` is its accessible name. */
export function Touchable({
  label,
  style,
  disabled,
  dimsWhenDisabled = true,
  ...pressableProps
}) {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
        disabled && dimsWhenDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85 },
  scaled: { transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.45 },
});
