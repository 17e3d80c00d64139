import {
  changeCurrency,
  findPricingErrors,
} from '../../../src/components/Documents/documentForm';

function buildValues({ unitMinor = 5000, qty = 1, ...fields } = {}) {
  return {
    currency: 'AED',
    items: [{ name: 'Roses', qty, unitMinor }],
    discountType: 'none',
    discountValue: '0',
    taxPct: '5',
    ...fields,
  };
}

describe('changeCurrency', () => {
  test.each([
    ['USD', 0, 1250, 1250],
    ['KWD', 1, 1250, 12500],
    ['JPY', -2, 1250, 13],
    ['JPY', -2, 1249, 12],
  ])(
    'to %s (exponent change %i) turns %i into %i',
    (currency, exponentChange, unitMinor, expected) => {
      const values = buildValues({ unitMinor });

      expect(changeCurrency(values, currency, exponentChange)).toMatchObject({
        currency,
        items: [{ unitMinor: expected }],
      });
    },
  );

  test.each([
    ['fixed', '100'],
    ['pct', '10'],
  ])('a %s discount of 10 becomes %s in KWD', (discountType, expected) => {
    const values = buildValues({ discountType, discountValue: '10' });

    expect(changeCurrency(values, 'KWD', 1).discountValue).toBe(expected);
  });
});

describe('findPricingErrors', () => {
  test('a payable total has none', () => {
    expect(findPricingErrors(buildValues())).toEqual({});
  });

  test.each([
    [{ items: [] }, 'items', /at least one item/],
    [{ unitMinor: 0 }, 'items', /total is zero/],
    [{ unitMinor: 99999999999, qty: 2 }, 'items', /more than you can charge/],
    [
      { discountType: 'pct', discountValue: '100' },
      'discountValue',
      /total is zero/,
    ],
    [
      { discountType: 'fixed', discountValue: '5001' },
      'discountValue',
      /more than the subtotal/,
    ],
  ])('%j is refused at %s', (fields, name, pattern) => {
    expect(findPricingErrors(buildValues(fields))).toEqual({
      [name]: expect.stringMatching(pattern),
    });
  });
});
