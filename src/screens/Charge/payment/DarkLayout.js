import { ScrollView, StyleSheet, View } from 'react-native';

import { useAccount } from '../../../api/account';
import { Caption } from '../../../components/AppText';
import { HeaderBar, HeaderSurface } from '../../../components/Header';
import { HeroAmount } from '../../../components/HeroAmount';
import { colors } from '../../../constants/colors';
import { spacing } from '../../../constants/layout';
import { useBottomMargin } from '../../../hooks/useInsets';

/** The navy screen of a payment that has no result yet. The customer sees it too. */
export function DarkLayout({ title, action, draft, footer, children }) {
  const { merchant } = useAccount();
  const paddingBottom = useBottomMargin();
  return (
    <HeaderSurface radius={0} style={[styles.surface, { paddingBottom }]}>
      <HeaderBar isModal title={title} action={action} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <View style={styles.amount}>
          <Caption color={colors.textOnDark} numberOfLines={1}>
            {merchant.name}
          </Caption>
          <HeroAmount
            amountMinor={draft.totalMinor}
            currency={draft.currency}
          />
        </View>
        {children}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, gap: spacing.smallGap },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
  },
  amount: { alignSelf: 'stretch', alignItems: 'center' },
  footer: { gap: spacing.smallGap },
});
