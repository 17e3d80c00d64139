import { colors } from '../../constants/colors';
import { normalizeDigits } from '../../utils/digits';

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
