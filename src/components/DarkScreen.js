import { ScrollView, StyleSheet, View } from 'react-native';

import { colors } from '../constants/colors';
import { spacing } from '../constants/layout';
import { useBottomMargin } from '../hooks/useInsets';
import { AppText } from './AppText';
import { HeaderBar, HeaderSurface } from './Header';

/** A navy full-screen modal: a close button, centred scrolling content, and `footer` buttons. */
export function DarkScreen({
  title,
  action,
  hasCircle,
  footer,
  contentStyle,
  children,
}) {
  const paddingBottom = useBottomMargin();
  return (
    <HeaderSurface
      radius={0}
      hasCircle={hasCircle}
      style={[styles.surface, { paddingBottom }]}
    >
      <HeaderBar isModal title={title} action={action} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </HeaderSurface>
  );
}

/** A title and a message on a DarkScreen, below any `children`. */
export function DarkMessage({
  title,
  titleVariant = 'tabTitle',
  message,
  style,
  children,
}) {
  return (
    <View style={[styles.message, style]}>
      {children}
      <AppText
        role="heading"
        variant={titleVariant}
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
  surface: { flex: 1, gap: spacing.smallGap },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
  },
  footer: { marginTop: 4, gap: spacing.smallGap },
  message: {
    paddingHorizontal: spacing.gutter,
    alignItems: 'center',
    gap: spacing.smallGap,
  },
});
