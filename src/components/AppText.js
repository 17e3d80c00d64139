import { StyleSheet, Text } from 'react-native';

import { colors } from '../constants/colors';
import { MAX_FONT_SCALE, textVariants } from '../constants/fonts';
import { isRtl } from '../constants/layout';
import { detectDirection } from '../utils/bidi';

const LAYOUT_DIRECTION = isRtl ? 'rtl' : 'ltr';

/** Text that can be truncated runs in its own direction, so that the ellipsis replaces its end. */
function selectDirection({ children, numberOfLines }) {
  const canTruncate = numberOfLines > 0 && typeof children === 'string';
  return (canTruncate && detectDirection(children)) || LAYOUT_DIRECTION;
}

/** @param {{variant?: keyof textVariants, color?: string, isCentered?: boolean} & import('react-native').TextProps} props */
export function AppText({
  variant = 'body',
  color = colors.ink,
  isCentered = false,
  style,
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        styles[selectDirection(textProps)],
        textVariants[variant],
        { color },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

/** Secondary text on a light background. */
export function Caption(props) {
  return <AppText variant="caption" color={colors.textSecondary} {...props} />;
}

/** The heading above a card or a field. */
export function SectionLabel({ style, ...props }) {
  return (
    <AppText
      variant="label"
      color={colors.textSecondary}
      style={[styles.sectionLabel, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // React Native mirrors 'left' in a right-to-left layout, whatever the text's own direction.
  text: { textAlign: 'left' },
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
  centered: { textAlign: 'center' },
  sectionLabel: { marginHorizontal: 4 },
});
