import { StyleSheet, View } from 'react-native';

import { colors } from '../constants/colors';
import { radii, sizes, spacing } from '../constants/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Text, background and border colours. */
const PALETTES = {
  light: [colors.ink, colors.card, colors.inputBorder],
  lightSelected: [colors.white, colors.ink, colors.ink],
  dark: [colors.white, colors.surfaceOnDark, colors.borderOnDark],
  darkSelected: [colors.goldOnDark, colors.goldSurfaceOnDark, colors.gold],
};

export function Chip({
  title,
  icon,
  hasMenu = false,
  isSelected = false,
  isOnDark = false,
  isDense = false,
  style,
  ...touchableProps
}) {
  const paletteName = `${isOnDark ? 'dark' : 'light'}${isSelected ? 'Selected' : ''}`;
  const [color, backgroundColor, borderColor] = PALETTES[paletteName];
  return (
    <Touchable
      label={title}
      aria-selected={isSelected}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View
        style={[
          styles.chip,
          isDense && styles.dense,
          { backgroundColor, borderColor },
        ]}
      >
        {icon && <Icon name={icon} size={17} color={color} />}
        <AppText
          variant="chip"
          color={color}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        {hasMenu && <Icon name="chevron-down" size={17} color={color} />}
      </View>
    </Touchable>
  );
}

/** Chips for choosing one of `options`, each `{value, title}`. */
export function ChipGroup({ options, value, onChange, isOnDark }) {
  return (
    <View style={styles.group}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          title={option.title}
          isOnDark={isOnDark}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 13,
    borderRadius: radii.pill,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
  dense: { paddingHorizontal: 9 },
  title: { flexShrink: 1 },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.smallGap,
  },
});
