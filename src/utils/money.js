import { isolateLeftToRight } from './bidi';
import { normalizeDigits } from './digits';

/** Returns "1234.50" for 123450 minor units at exponent 2. `amountMinor` is not negative. */
export function formatAmountInput(amountMinor, exponent) {
  const digits = String(amountMinor).padStart(exponent + 1, '0');
  return exponent === 0
    ? digits
    : `${digits.slice(0, -exponent)}.${digits.slice(-exponent)}`;
}

export function groupThousands(wholeDigits) {
  return wholeDigits.replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns "1,234.50", or "−1,234.50" for a negative amount. */
export function formatAmount(amountMinor, exponent) {
  const text = formatAmountInput(Math.abs(amountMinor), exponent).replace(
    /^\d+/,
    groupThousands,
  );
  return amountMinor < 0 ? isolateLeftToRight(`−${text}`) : text;
}

/** Returns the minor units of typed `text`, or null if it is not an amount at `exponent`. */
export function parseAmount(text, exponent) {
  const match = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/.exec(
    normalizeDigits(text).trim(),
  );
  if (!match || !/\d/.test(match[0])) {
    return null;
  }
  const fraction = (match[2] ?? '').replace(/0+$/, '');
  if (fraction.length > exponent) {
    return null;
  }
  const amountMinor = Number(
    match[1].replace(/,/g, '') + fraction.padEnd(exponent, '0'),
  );
  return Number.isSafeInteger(amountMinor) ? amountMinor : null;
}

/** Returns typed `text` as a decimal string from "0" to "100", or null. */
export function parsePercentage(text) {
  const scaled = parseAmount(text, 4);
  if (scaled === null || scaled > 100 * 10 ** 4) {
    return null;
  }
  return formatAmountInput(scaled, 4).replace(/\.?0*$/, '');
}

export function formatPercentage(percentage) {
  return isolateLeftToRight(`${percentage}%`);
}
