import {
  applyKey,
  formatEntry,
  parseEntry,
  truncateEntry,
} from '../../../src/screens/Charge/entry/amountEntry';

const typeKeys = (keys, exponent) =>
  [...keys].reduce((text, key) => applyKey(text, key, exponent), '');

test.each([
  ['18.600', 3, 18600],
  ['100', 0, 100],
  ['240', 2, 24000],
  ['.5', 2, 50],
  ['007', 2, 700],
  ['1.239', 2, 123],
  ['1.2.3', 2, 123],
  ['', 2, 0],
])(
  'keys "%s" at exponent %i are %i minor units',
  (keys, exponent, expected) => {
    expect(parseEntry(typeKeys(keys, exponent), exponent)).toBe(expected);
  },
);

test('delete removes the last character', () => {
  expect(applyKey('12.', 'delete', 2)).toBe('12');
});

test('clear removes every character', () => {
  expect(applyKey('12.5', 'clear', 2)).toBe('');
});

test.each([
  ['18.605', 2, '18.60'],
  ['100.5', 0, '100'],
  ['12', 3, '12'],
])('"%s" truncated to exponent %i is "%s"', (text, exponent, expected) => {
  expect(truncateEntry(text, exponent)).toBe(expected);
});

test.each([
  ['', 2, '', '0.00'],
  ['', 0, '', '0'],
  ['1240', 2, '1,240', '.00'],
  ['18.6', 3, '18.6', '00'],
])(
  '"%s" at exponent %i shows "%s" and the placeholder "%s"',
  (text, exponent, typed, placeholder) => {
    expect(formatEntry(text, exponent)).toEqual({ typed, placeholder });
  },
);
