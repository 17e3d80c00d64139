import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../constants/layout';

/** The distance between the bottom of the screen and a bar or button that sits there. */
export function useBottomMargin() {
  return Math.max(useSafeAreaInsets().bottom, spacing.gap);
}

/** The bottom padding that keeps content clear of the home bar and, on a tab, the tab bar. */
export function useContentInset() {
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  return useBottomMargin() + spacing.gap + (isTabScreen ? sizes.tabBar : 0);
}
