import { StyleSheet, View } from 'react-native';

import { tones } from '../constants/colors';
import { radii } from '../constants/layout';
import { AppText } from './AppText';

/** @param {{title: string, tone: keyof tones}} props */
export function StatusPill({ title, tone }) {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].background }]}>
      <AppText variant="pill" color={tones[tone].text} numberOfLines={1}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 9, paddingVertical: 2, borderRadius: radii.pill },
});
