import {
  detectCardBrand,
  formatCardNumber,
  formatExpiry,
  getCardFormat,
  hasExpired,
  isValidCardNumber,
  parseExpiry,
} from '../../src/utils/cards';

const CARDS = [
  ['4242424242424242', 'visa'],
  ['4222222222222', 'visa'],
  ['5555555555554444', 'mastercard'],
  ['2223003122003222', 'mastercard'],
  ['378282246310005', 'amex'],
  ['6011111111111117', 'discover'],
  ['3566002020360505', 'jcb'],
  ['6200000000000005', 'unionpay'],
  ['6205500000000000004', 'unionpay'],
];

test.each(CARDS)('detects %s as %s', (number, brand) => {
  expect(detectCardBrand(number)).toBe(brand);
});

test.each(['', '2', '2220', '2721', '3527', '9'])(
  'detects no brand for the prefix "%s"',
  prefix => {
    expect(detectCardBrand(prefix)).toBeNull();
  },
);

test.each([
  ...CARDS.map(([number]) => number),
  '٤٢٤٢'.repeat(4),
  '۴۲۴۲'.repeat(4),
])('accepts %s', number => {
  expect(isValidCardNumber(number)).toBe(true);
});

test.each([
  ['a wrong check digit', '4242424242424241'],
  ['12 digits', '424242424242'],
  ['20 digits', '42424242424242424242'],
  ['a length that the network does not issue', '42424242424242'],
  ['no digits', ''],
])('refuses a number with %s', (_description, number) => {
  expect(isValidCardNumber(number)).toBe(false);
});

test.each([
  ['4242424242424242', '4242 4242 4242 4242'],
  ['378282246310005999', '3782 822463 10005'],
  ['6205500000000000004', '6205 5000 0000 0000 004'],
  ['٤٢٤٢-۴۲', '4242 42'],
  ['4242 ', '4242'],
])('groups %s as %s', (text, expected) => {
  expect(formatCardNumber(text)).toBe(expected.replaceAll(' ', '\u00A0'));
});

test.each([
  ['378282246310005', 4],
  ['4242424242424242', 3],
])('the CVC of %s has %i digits', (number, cvcLength) => {
  expect(getCardFormat(number).cvcLength).toBe(cvcLength);
});

test.each([
  ['0829', '08/29'],
  ['8', '08'],
  ['1', '1'],
  ['1/29', '01/29'],
  ['08/', '08'],
  ['08/2029', '08/29'],
  ['٠٨٢٩', '08/29'],
])('formats the expiry %s as %s', (text, expected) => {
  expect(formatExpiry(text)).toBe(expected);
});

test.each(['13/29', '00/29', '08/2', ''])('"%s" is not an expiry', text => {
  expect(parseExpiry(text)).toBeNull();
});

test.each([
  ['2029-12-31T23:59:59', false],
  ['2030-01-01T00:00:00', true],
])('at %s, whether a 12/29 card has expired is %s', (now, expected) => {
  expect(hasExpired(parseExpiry('12/29'), new Date(now))).toBe(expected);
});
