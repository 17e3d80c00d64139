/** The keypad's text is digits with an optional decimal point: "", "18", "18." or "18.6". */
import { groupThousands, parseAmount } from '../../../utils/money';

/** Returns `text` after `key`: a digit, '.', 'delete' or 'clear'. */
export function applyKey(text, key, exponent) {
  if (key === 'clear') {
    return '';
  }
  if (key === 'delete') {
    return text.slice(0, -1);
  }
  const fraction = text.split('.')[1];
  if (key === '.') {
    return exponent === 0 || fraction !== undefined ? text : `${text || '0'}.`;
  }
  if (fraction?.length === exponent) {
    return text;
  }
  return text === '0' ? key : text + key;
}

/** Drops the decimals of `text` that a currency with `exponent` does not have. */
export function truncateEntry(text, exponent) {
  const [whole, fraction] = text.split('.');
  return fraction === undefined || exponent === 0
    ? whole
    : `${whole}.${fraction.slice(0, exponent)}`;
}

export function parseEntry(text, exponent) {
  return parseAmount(text || '0', exponent);
}

/** Splits the displayed amount into what was `typed` and the zeros of its `placeholder`. */
export function formatEntry(text, exponent) {
  const [whole, fraction] = text.split('.');
  if (fraction !== undefined) {
    return {
      typed: `${groupThousands(whole)}.${fraction}`,
      placeholder: '0'.repeat(exponent - fraction.length),
    };
  }
  const decimals = exponent > 0 ? `.${'0'.repeat(exponent)}` : '';
  return {
    typed: groupThousands(whole),
    placeholder: `${whole ? '' : '0'}${decimals}`,
  };
}
