import { StyleSheet } from 'react-native';

import { colors, gradients } from '../constants/colors';
import { radii, sizes } from '../constants/layout';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  onDark: {
    icon: colors.goldOnDark,
    frame: {
      backgroundColor: colors.surfaceOnDark,
      borderColor: colors.goldBorderOnDark,
      borderWidth: 1,
    },
  },
  white: { icon: colors.ink, frame: { backgroundColor: colors.white } },
  gold: { icon: colors.ink, frame: { backgroundColor: colors.gold } },
  plain: { icon: colors.textSecondary, frame: null },
};

export function IconButton({ icon, variant = 'onDark', style, ...props }) {
  return (
    <Touchable
      style={[styles.button, VARIANTS[variant].frame, style]}
      {...props}
    >
      {variant === 'gold' && <Gradient colors={gradients.gold} />}
      <Icon name={icon} size={22} color={VARIANTS[variant].icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
