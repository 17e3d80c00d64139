import { StyleSheet, Text } from 'react-native';

import { colors } from '../constants/colors';
import { MAX_FONT_SCALE, textVariants } from '../constants/fonts';
import { isRtl } from '../constants/layout';
import { listDirections } from '../utils/bidi';

const LAYOUT_DIRECTION = isRtl ? 'rtl' : 'ltr';

/**
 * Text in one script runs in that script's direction, so that its full stop or ellipsis is at its
 * end. Mixed text follows the layout, unless it can be truncated: then its first letter decides.
 */
function selectDirection({ children, numberOfLines }) {
  const directions =
    typeof children === 'string' ? listDirections(children) : [];
  const hasOwnDirection =
    directions.length === 1 || (directions.length > 1 && numberOfLines > 0);
  return hasOwnDirection ? directions[0] : LAYOUT_DIRECTION;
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
