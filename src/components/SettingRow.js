import { StyleSheet, View } from 'react-native';

import { colors } from '../constants/colors';
import { radii, spacing } from '../constants/layout';
import { AppText, Caption } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

function RowLabel({ icon, title, hint, error, color }) {
  return (
    <>
      {icon && <Icon name={icon} color={color ?? colors.goldOnLight} />}
      <View style={styles.label}>
        <AppText variant="bodyMedium" color={color}>
          {title}
        </AppText>
        {hint ? <Caption>{hint}</Caption> : null}
        {error ? (
          <Caption role="alert" color={colors.error}>
            {error}
          </Caption>
        ) : null}
      </View>
    </>
  );
}

/** A label with its current `value`; pressing it opens an editor. */
export function SettingRow({
  value,
  isDestructive = false,
  onPress,
  disabled,
  ...labelProps
}) {
  const Container = onPress ? Touchable : View;
  const hasChevron = Boolean(onPress) && !isDestructive && !disabled;
  const enabledColor = isDestructive ? colors.error : undefined;
  return (
    // The hint of a disabled row gives the reason, so it must stay readable.
    <Container
      onPress={onPress}
      disabled={disabled}
      dimsWhenDisabled={false}
      style={styles.row}
    >
      <RowLabel
        color={disabled ? colors.textSecondary : enabledColor}
        {...labelProps}
      />
      {value ? (
        <AppText
          color={colors.textSecondary}
          numberOfLines={1}
          style={[styles.value, hasChevron && styles.valueBeforeChevron]}
        >
          {value}
        </AppText>
      ) : null}
      {hasChevron && <Icon name="chevron-right" color={colors.textSecondary} />}
    </Container>
  );
}

export function ToggleRow({ value, onChange, disabled, ...labelProps }) {
  return (
    <Touchable
      role="switch"
      label={labelProps.title}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowLabel {...labelProps} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

/** One choice of several: a radio button, or a checkbox with `isMultiple`. */
export function OptionRow({
  isSelected,
  isMultiple = false,
  onPress,
  ...labelProps
}) {
  const unselectedIcon = isMultiple
    ? 'checkbox-blank-outline'
    : 'circle-outline';
  const selectedIcon = isMultiple ? 'checkbox-marked' : 'check-circle';
  return (
    <Touchable
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <RowLabel {...labelProps} />
      <Icon
        name={isSelected ? selectedIcon : unselectedIcon}
        size={22}
        color={isSelected ? colors.ink : colors.switchTrack}
      />
    </Touchable>
  );
}

/** The gold "Add …" row at the end of a group. */
export function AddRow({ title, onPress, disabled }) {
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row}>
      <Icon name="plus-circle-outline" color={colors.goldOnLight} />
      <AppText variant="bodyStrong" color={colors.goldOnLight}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  label: { flex: 1 },
  value: { maxWidth: '50%' },
  valueBeforeChevron: { marginEnd: -6 },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.switchTrack,
  },
  trackOn: { backgroundColor: colors.ink, alignItems: 'flex-end' },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
  thumbOn: { backgroundColor: colors.goldOnDark },
});
