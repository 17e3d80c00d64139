import { StyleSheet, View } from 'react-native';

import { colors } from '../constants/colors';
import { Logo } from './Logo';

/** Continues the native launch screen. */
export function LaunchView() {
  return (
    <View style={styles.page}>
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
});
