import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet, View } from 'react-native';

import { colors, tones } from '../constants/colors';
import { isRtl, radii } from '../constants/layout';

const MIRRORED_ICON_NAMES = new Set([
  'arrow-left',
  'arrow-right',
  'arrow-u-left-top',
  'chevron-left',
  'chevron-right',
  'logout',
  'send-outline',
]);

/** A decorative Material Design icon. Directional icons mirror in Arabic. */
export function Icon({ name, size = 20, color = colors.ink, style }) {
  const isMirrored = isRtl && MIRRORED_ICON_NAMES.has(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={[isMirrored && styles.mirrored, style]}
    />
  );
}

export function IconTile({ name, tone = 'gold', size = 42, isRound = false }) {
  const frame = {
    width: size,
    height: size,
    borderRadius: isRound ? radii.pill : radii.tile,
    backgroundColor: tones[tone].background,
  };
  return (
    <View style={[styles.tile, frame]}>
      <Icon name={name} size={Math.round(size / 2)} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
