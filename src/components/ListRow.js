import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors } from '../constants/colors';
import { MAX_FONT_SCALE } from '../constants/fonts';
import { spacing } from '../constants/layout';
import { AppText, Caption } from './AppText';
import { Icon, IconTile } from './Icon';
import { Touchable } from './Touchable';

const MIN_TITLE_WIDTH = 104;
// It fits "Mastercard 4444" at the default text size, and grows with that size.
const MIN_SUBTITLE_WIDTH = 104;

/** `end` follows the text, or wraps below it if the text would get less than `minTextWidth`. */
function RowLine({ end, minTextWidth = MIN_TITLE_WIDTH, children }) {
  return (
    <View style={styles.line}>
      <View style={[styles.text, { flexBasis: minTextWidth }]}>{children}</View>
      {end}
    </View>
  );
}

/**
 * A record: an `icon` tile or `leading` element, a title and subtitle, and at the end a `value`
 * above a `trailing` element. A line count of 0 never truncates. `as` replaces the Touchable, for
 * rows inside a swipeable.
 */
export function ListRow({
  icon,
  leading,
  title,
  titleLineCount = 1,
  subtitle,
  subtitleLineCount = 1,
  value,
  trailing,
  hasChevron = false,
  onPress,
  as: Container = onPress ? Touchable : View,
  ...containerProps
}) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const titleText = (
    <AppText variant="bodyStrong" numberOfLines={titleLineCount || undefined}>
      {title}
    </AppText>
  );
  const subtitleText = subtitle ? (
    <Caption numberOfLines={subtitleLineCount || undefined}>{subtitle}</Caption>
  ) : null;
  const valueText = value ? (
    <AppText variant="bodyStrong">{value}</AppText>
  ) : null;

  return (
    <Container onPress={onPress} style={styles.row} {...containerProps}>
      {icon ? <IconTile name={icon} /> : leading}
      <View style={styles.content}>
        {value ? (
          <>
            <RowLine end={valueText}>{titleText}</RowLine>
            <RowLine
              end={trailing}
              minTextWidth={MIN_SUBTITLE_WIDTH * fontScale}
            >
              {subtitleText}
            </RowLine>
          </>
        ) : (
          <RowLine end={trailing}>
            {titleText}
            {subtitleText}
          </RowLine>
        )}
      </View>
      {hasChevron && <Icon name="chevron-right" color={colors.textSecondary} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 68,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    backgroundColor: colors.card,
  },
  content: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.smallGap,
    rowGap: 2,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 1 },
});
