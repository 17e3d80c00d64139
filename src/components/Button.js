import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, gradients } from '../constants/colors';
import { radii, sizes, spacing } from '../constants/layout';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { text: colors.white, frame: { backgroundColor: colors.ink } },
  gold: { text: colors.ink, frame: { backgroundColor: colors.gold } },
  secondary: {
    text: colors.ink,
    frame: {
      backgroundColor: colors.card,
      borderColor: colors.inputBorder,
      borderWidth: 1,
    },
  },
  destructive: { text: colors.white, frame: { backgroundColor: colors.error } },
  onDark: {
    text: colors.white,
    frame: { backgroundColor: colors.surfaceOnDark },
  },
  text: { text: colors.goldOnLight, frame: { minHeight: sizes.touchTarget } },
};

/** While `isLoading`, it ignores presses. */
export function Button({
  title,
  icon,
  variant = 'primary',
  isLoading = false,
  onPress,
  style,
  ...touchableProps
}) {
  const { text, frame } = VARIANTS[variant];
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      label={title}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, frame, style]}
      {...touchableProps}
    >
      {variant === 'gold' && <Gradient colors={gradients.gold} />}
      {isLoading && <ActivityIndicator color={text} />}
      {icon && !isLoading && !hasLargeText && <Icon name={icon} color={text} />}
      <AppText
        variant={variant === 'text' ? 'bodyStrong' : 'button'}
        color={text}
        isCentered
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 4,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.smallGap,
    overflow: 'hidden',
  },
  title: { flexShrink: 1 },
});
