import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { colors } from '../../../constants/colors';
import { spacing } from '../../../constants/layout';
import { Medallion } from './Medallion';

/** The centre of a DarkLayout: an `icon`, or a spinner without one, above a title and a message. */
export function StateMessage({ icon, title, message }) {
  return (
    <View style={styles.state}>
      <View style={styles.symbol}>
        <Medallion size={84} color={colors.gold}>
          {icon ? (
            <Icon name={icon} size={38} />
          ) : (
            <ActivityIndicator size="large" color={colors.ink} />
          )}
        </Medallion>
      </View>
      <AppText
        role="heading"
        variant="tabTitle"
        color={colors.white}
        isCentered
      >
        {title}
      </AppText>
      <AppText color={colors.textOnDark} isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    paddingHorizontal: spacing.gutter,
    alignItems: 'center',
    gap: spacing.smallGap,
  },
  symbol: { marginVertical: spacing.smallGap },
});
