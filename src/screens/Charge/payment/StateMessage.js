import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { DarkMessage } from '../../../components/DarkScreen';
import { Icon } from '../../../components/Icon';
import { colors } from '../../../constants/colors';
import { spacing } from '../../../constants/layout';
import { Medallion } from './Medallion';

/** The centre of a DarkLayout: an `icon`, or a spinner without one, above a title and a message. */
export function StateMessage({ icon, title, message }) {
  return (
    <DarkMessage title={title} message={message}>
      <View style={styles.symbol}>
        <Medallion size={84} isGold>
          {icon ? (
            <Icon name={icon} size={38} />
          ) : (
            <ActivityIndicator size="large" color={colors.ink} />
          )}
        </Medallion>
      </View>
    </DarkMessage>
  );
}

const styles = StyleSheet.create({
  symbol: { marginVertical: spacing.smallGap },
});
