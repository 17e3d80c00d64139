import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, Caption } from '../../../components/AppText';
import { HeaderSurface } from '../../../components/Header';
import { HeroAmount } from '../../../components/HeroAmount';
import { Screen } from '../../../components/Screen';
import { colors, gradients } from '../../../constants/colors';
import { spacing } from '../../../constants/layout';
import { useBottomMargin } from '../../../hooks/useInsets';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { playHaptic } from '../../../utils/haptics';
import { Medallion } from './Medallion';

/** The outcome on a banner in `tone`, 'success', 'error' or 'dark', above details and actions. */
export function ResultLayout({
  tone,
  symbol,
  title,
  amountMinor,
  currency,
  caption,
  footer,
  children,
}) {
  const paddingBottom = useBottomMargin();
  const isCompact = useIsCompact();
  useEffect(() => {
    playHaptic(tone === 'success' ? 'success' : 'error');
  }, [tone]);

  return (
    <Screen>
      <HeaderSurface gradient={gradients[tone]}>
        <View style={[styles.summary, !isCompact && styles.tallSummary]}>
          <View style={!isCompact && styles.tallSymbol}>
            <Medallion size={isCompact ? 48 : 66}>{symbol}</Medallion>
          </View>
          <AppText
            role="heading"
            variant="title"
            color={colors.white}
            isCentered
          >
            {title}
          </AppText>
          <HeroAmount
            amountMinor={amountMinor}
            currency={currency}
            currencyColor={colors.white}
          />
          {caption ? (
            <Caption color={colors.white} isCentered>
              {caption}
            </Caption>
          ) : null}
        </View>
      </HeaderSurface>
      <ScrollView
        contentContainerStyle={[styles.body, isCompact && styles.compactBody]}
      >
        {children}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 2 },
  tallSummary: { paddingTop: 20, paddingBottom: spacing.gap },
  tallSymbol: { marginBottom: spacing.gap },
  body: { padding: spacing.gutter, gap: spacing.gap },
  compactBody: { paddingVertical: spacing.smallGap, gap: spacing.smallGap },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.smallGap,
    gap: 10,
  },
});
