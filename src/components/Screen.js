import { Children } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { colors } from '../constants/colors';
import { radii, sizes, spacing } from '../constants/layout';
import { useBottomMargin, useContentInset } from '../hooks/useInsets';
import { usePullToRefresh } from '../hooks/usePullToRefresh';

// Room for a ScreenFooter between the focused field and the keyboard.
const KEYBOARD_CLEARANCE = sizes.button + 4 * spacing.gutter;

/** The page. Its children are a header, a ScreenBody or a list, and optionally a ScreenFooter. */
export function Screen({ children }) {
  return <View style={styles.screen}>{children}</View>;
}

/** Scrolling content that keeps the focused field in view. `onRefresh` adds pull to refresh. */
export function ScreenBody({ onRefresh, contentStyle, children }) {
  const paddingBottom = useContentInset();
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** The white bar of main actions, which rises with the keyboard. Children sit side by side. */
export function ScreenFooter({ children }) {
  const paddingBottom = useBottomMargin();
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - spacing.gap }}>
      <View style={[styles.footer, { paddingBottom }]}>
        {Children.toArray(children).map(child => (
          <View key={child.key} style={styles.footerItem}>
            {child}
          </View>
        ))}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, padding: spacing.gutter, gap: spacing.gap },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.innerHeader,
    borderTopRightRadius: radii.innerHeader,
  },
  footerItem: { flexGrow: 1, flexShrink: 1 },
});
