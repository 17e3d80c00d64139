import { colors } from '../../constants/colors';
import { normalizeDigits } from '../../utils/digits';

export const BRAND_COLOR_PRESETS = {
  midnight: '#1A1A2E',
  forest: '#1F5C4A',
  teal: '#0F766E',
  ocean: '#1D4ED8',
  violet: '#6D28D9',
  berry: '#9D174D',
  red: '#B42318',
  orange: '#C2410C',
  coffee: '#6B4423',
  gold: '#D4B06A',
  blush: '#F4C7C3',
  sage: '#BFD3C1',
};

const MIN_CONTRAST_RATIO = 4.5;

/** Returns typed `text` as "#RRGGBB", or null. */
export function parseColor(text) {
  const match = /^#?([0-9a-f]{6})$/i.exec(normalizeDigits(text).trim());
  return match && `#${match[1].toUpperCase()}`;
}

/** Returns the WCAG relative luminance of a "#RRGGBB" `color`. */
function calculateLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The rule of the customer's page, from `server/wasla/merchants/branding.py`. */
export function chooseTextColor(backgroundColor) {
  const whiteContrast = 1.05 / (calculateLuminance(backgroundColor) + 0.05);
  return whiteContrast >= MIN_CONTRAST_RATIO ? colors.white : colors.black;
}
