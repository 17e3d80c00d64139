import { StyleSheet, View } from 'react-native';

import { colors } from '../constants/colors';
import { spacing } from '../constants/layout';
import { AppText, Caption } from './AppText';
import { Icon, IconTile } from './Icon';
import { Touchable } from './Touchable';

/**
 * A record: an `icon` tile or `leading` element, a title and subtitle, and at the end a `value`
 * above a `trailing` element. `as` replaces the Touchable, for rows inside a swipeable.
 */
export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  subtitleLineCount = 1,
  value,
  trailing,
  hasChevron = false,
  onPress,
  as: Container = onPress ? Touchable : View,
  ...containerProps
}) {
  return (
    <Container onPress={onPress} style={styles.row} {...containerProps}>
      {icon ? <IconTile name={icon} /> : leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <Caption numberOfLines={subtitleLineCount}>{subtitle}</Caption>
        ) : null}
      </View>
      {value || trailing ? (
        <View style={styles.end}>
          {value ? <AppText variant="bodyStrong">{value}</AppText> : null}
          {trailing}
        </View>
      ) : null}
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
  text: { flex: 1, gap: 1 },
  end: { alignItems: 'flex-end', gap: 2 },
});
