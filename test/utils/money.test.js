import fc from 'fast-check';

import quotes from '../../server/tests/quotes.json';
import { MAX_AMOUNT_MINOR } from '../../src/constants/limits';
import {
  formatAmount,
  parseAmount,
  parsePercentage,
} from '../../src/utils/money';
import { calculateTotals } from '../../src/utils/totals';

test.each(quotes.cases)(
  'totals equal the server’s: $name',
  ({ request, expected }) => {
    const { subtotalMinor, discountMinor, taxMinor, amountMinor } = expected;

    expect(calculateTotals(request)).toMatchObject({
      subtotalMinor,
      discountMinor,
      taxMinor,
      amountMinor,
    });
  },
);

test.each([
  ['18.600', 3, 18600],
  ['100', 0, 100],
  ['١٢٫٥٠', 2, 1250],
  ['۱۲.۵', 2, 1250],
  ['1,234.5', 2, 123450],
  ['.5', 2, 50],
  ['19.99', 2, 1999],
])('%s at exponent %d is %d minor units', (text, exponent, expected) => {
  expect(parseAmount(text, exponent)).toBe(expected);
});

test.each([
  ['100.5', 0],
  ['1.005', 2],
  ['12,50', 2],
  ['-5', 2],
  ['1e3', 2],
  ['.', 2],
  ['', 2],
])('"%s" at exponent %d is not an amount', (text, exponent) => {
  expect(parseAmount(text, exponent)).toBeNull();
});

test('every formatted amount parses back to itself', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }),
      fc.constantFrom(0, 2, 3),
      (amountMinor, exponent) => {
        expect(parseAmount(formatAmount(amountMinor, exponent), exponent)).toBe(
          amountMinor,
        );
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ['5', '5'],
  ['100', '100'],
  ['0', '0'],
  ['٩٫٩٧٥', '9.975'],
  ['100.01', null],
])('percentage "%s" parses as %s', (text, expected) => {
  expect(parsePercentage(text)).toBe(expected);
});
