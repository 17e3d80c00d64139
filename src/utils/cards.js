import { formatWithMask } from 'react-native-mask-input';

import { extractDigits } from './digits';

const DEFAULT_FORMAT = {
  lengths: [13, 14, 15, 16, 17, 18, 19],
  groupSizes: [4, 4, 4, 4, 3],
  cvcLength: 3,
};

const NETWORKS = {
  visa: { prefix: /^4/, lengths: [13, 16, 19] },
  mastercard: {
    prefix: /^(5[1-5]|222[1-9]|22[3-9]|2[3-6]|27[01]|2720)/,
    lengths: [16],
    groupSizes: [4, 4, 4, 4],
  },
  amex: {
    prefix: /^3[47]/,
    lengths: [15],
    groupSizes: [4, 6, 5],
    cvcLength: 4,
  },
  discover: { prefix: /^(6011|64[4-9]|65)/, lengths: [16, 17, 18, 19] },
  jcb: { prefix: /^35(2[89]|[3-8])/, lengths: [16, 17, 18, 19] },
  unionpay: { prefix: /^(62|81)/, lengths: [14, 15, 16, 17, 18, 19] },
};

export const CARD_BRANDS = Object.keys(NETWORKS);

// A plain space would let right-to-left layout reverse the order of the groups.
const GROUP_SEPARATOR = '\u00A0';
const EXPIRY_MASK = [/\d/, /\d/, '/', /\d/, /\d/];

/** Returns one of CARD_BRANDS, or null while the prefix of `number` matches none. */
export function detectCardBrand(number) {
  const digits = extractDigits(number);
  return CARD_BRANDS.find(brand => NETWORKS[brand].prefix.test(digits)) ?? null;
}

/** Returns the `lengths`, `groupSizes` and `cvcLength` of the network that issued `number`. */
export function getCardFormat(number) {
  return { ...DEFAULT_FORMAT, ...NETWORKS[detectCardBrand(number)] };
}

function passesLuhnCheck(digits) {
  const checksum = [...digits].reverse().reduce((sum, digit, index) => {
    const value = Number(digit) * (index % 2 === 1 ? 2 : 1);
    return sum + (value > 9 ? value - 9 : value);
  }, 0);
  return checksum % 10 === 0;
}

export function isValidCardNumber(number) {
  const digits = extractDigits(number);
  return (
    getCardFormat(digits).lengths.includes(digits.length) &&
    passesLuhnCheck(digits)
  );
}

export function formatCardNumber(text) {
  const mask = getCardFormat(text)
    .groupSizes.flatMap(size => [GROUP_SEPARATOR, ...Array(size).fill(/\d/)])
    .slice(1);
  return formatWithMask({ text: extractDigits(text), mask }).masked;
}

/** Returns "MM/YY", or as much of it as `text` holds. A one-digit month gets its zero. */
export function formatExpiry(text) {
  const digits = extractDigits(text.replace(/^(.)\//, '0$1/'))
    .replace(/^[2-9]/, '0$&')
    .replace(/^(\d\d)20(\d\d)$/, '$1$2');
  return formatWithMask({ text: digits, mask: EXPIRY_MASK }).masked;
}

/** Returns `{expiryMonth, expiryYear}`, or null unless `text` is a month as "MM/YY". */
export function parseExpiry(text) {
  const match = /^(0[1-9]|1[0-2])\/(\d\d)$/.exec(text);
  return (
    match && {
      expiryMonth: Number(match[1]),
      expiryYear: 2000 + Number(match[2]),
    }
  );
}

/** A card is valid through the last day of its expiry month. */
export function hasExpired({ expiryMonth, expiryYear }, now = new Date()) {
  // Date counts months from 0, so this is the first day of the following month.
  return now >= new Date(expiryYear, expiryMonth, 1);
}
