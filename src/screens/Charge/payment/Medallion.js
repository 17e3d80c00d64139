import { StyleSheet, View } from 'react-native';

import { Gradient } from '../../../components/Gradient';
import { colors, gradients } from '../../../constants/colors';
import { radii } from '../../../constants/layout';

/** A disc inside a halo, around the symbol of a payment's state. */
export function Medallion({ size = 66, isGold = false, children }) {
  const disc = { width: size, height: size };
  return (
    <View aria-hidden style={[styles.halo, { padding: size / 5 }]}>
      <View style={[styles.disc, disc]}>
        {isGold && <Gradient colors={gradients.gold} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { borderRadius: radii.pill, backgroundColor: colors.haloOnDark },
  disc: {
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.white,
  },
});
