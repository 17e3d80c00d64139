import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.2;

/** Whether the phone's text size is so large that decoration must give its room to text. */
export function useHasLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
