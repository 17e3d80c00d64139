import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 760;

/** Whether the screen is too short for the regular layout at the user's text size. */
export function useIsCompact() {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(fontScale, 1) < MIN_REGULAR_HEIGHT;
}
