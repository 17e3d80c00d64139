import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../../api/account';
import { Caption } from '../../../components/AppText';
import { DarkScreen } from '../../../components/DarkScreen';
import { HeroAmount } from '../../../components/HeroAmount';
import { colors } from '../../../constants/colors';

/** The navy screen of a payment that has no result yet. The customer sees it too. */
export function DarkLayout({ draft, children, ...screenProps }) {
  const { merchant } = useAccount();
  return (
    <DarkScreen {...screenProps}>
      <View style={styles.amount}>
        <Caption color={colors.textOnDark} numberOfLines={1}>
          {merchant.name}
        </Caption>
        <HeroAmount amountMinor={draft.totalMinor} currency={draft.currency} />
      </View>
      {children}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  amount: { alignSelf: 'stretch', alignItems: 'center' },
});
