import { Image, StyleSheet, View } from 'react-native';

import { colors, gradients } from '../constants/colors';
import { radii } from '../constants/layout';
import { AppText } from './AppText';
import { Gradient } from './Gradient';

function getInitials(name, maxCount) {
  const letters = name
    .split(/\s+/)
    .map(word => Array.from(word)[0])
    .filter(Boolean);
  // Two Arabic letters would join into a word.
  const count = /[\u0600-\u06FF]/.test(name) ? 1 : maxCount;
  return letters.slice(0, count).join('').toUpperCase();
}

/** A person's initials, or with `isBusiness` a logo or an initial on gold. */
export function Avatar({ name, imageUrl, isBusiness = false, size = 42 }) {
  const frame = { width: size, height: size };
  if (imageUrl) {
    return (
      <Image
        aria-hidden
        source={{ uri: imageUrl }}
        resizeMode="contain"
        style={[styles.logo, frame]}
      />
    );
  }
  return (
    <View aria-hidden style={[styles.circle, frame]}>
      {isBusiness && <Gradient colors={gradients.gold} />}
      <AppText
        variant={size > 56 ? 'tabTitle' : isBusiness ? 'title' : 'bodyStrong'}
        color={isBusiness ? colors.ink : colors.goldOnLight}
        allowFontScaling={false}
      >
        {getInitials(name, isBusiness ? 1 : 2)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radii.pill,
    backgroundColor: colors.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  logo: { borderRadius: radii.pill, backgroundColor: colors.white },
});
