import { I18nManager } from 'react-native';

/** Constant for the life of the process: changing the language restarts the app. */
export const isRtl = I18nManager.isRTL;

/** The `flexDirection` of keypads, codes and other rows that never mirror. */
export const leftToRightRow = isRtl ? 'row-reverse' : 'row';

export const spacing = { gutter: 16, gap: 12, smallGap: 8 };

export const radii = {
  tabHeader: 32,
  innerHeader: 24,
  sheet: 28,
  card: 20,
  tile: 14,
  pill: 999,
};

export const sizes = {
  button: 56,
  input: 52,
  chip: 36,
  touchTarget: 44,
  tabBar: 66,
};
