import { parseCardText } from '../../../src/screens/CardPresent/parseCardText';

test('returns the number and expiry and no other text', () => {
  const text =
    'GULF BANK\nPlatinum\n4242 4242 4242 4242\nVALID\nTHRU 08/29\nLAYLA HADDAD\nVISA';

  expect(parseCardText(text)).toEqual({
    number: '4242424242424242',
    expiry: '08/29',
  });
});

test.each([
  [
    'one group per line',
    'VISA\n4242\n4242\n4242\n4242\n08/29',
    '4242424242424242',
  ],
  ['two halves', '5555 5555\n5555 4444', '5555555555554444'],
  ['uneven spacing', '55 555555  55554 444', '5555555555554444'],
  ['hyphens', '6011-1111-1111-1117', '6011111111111117'],
  [
    '15 digits under the four-digit code',
    'AMERICAN EXPRESS\n7997\n3782 822463 10005',
    '378282246310005',
  ],
  ['19 digits', 'UnionPay\n620550 0000000000004', '6205500000000000004'],
  ['19 digits on two lines', '6205 5000 0000\n0000 004', '6205500000000000004'],
  ['O for 0', '4OOO 0OOo OOO0 322O', '4000000000003220'],
  ['a whole group of O', '62OO OOOO OOOO OOO5', '6200000000000005'],
  [
    'l, S and b for 1, 5 and 6',
    '35bb 0020 2036 0S05\n60l1',
    '3566002020360505',
  ],
  ['Arabic-Indic digits', '٤٢٤٢ ٤٢٤٢ ٤٢٤٢ ٤٢٤٢', '4242424242424242'],
  [
    'the issuer prefix repeated below',
    '4242 4242 4242 4242\n4242',
    '4242424242424242',
  ],
  [
    'the expiry on the same line',
    '4242 4242 4242 4242 08/29',
    '4242424242424242',
  ],
  [
    'a phone number above',
    'Call 600 540000\n5555 5555 5555 4444',
    '5555555555554444',
  ],
])('reads a number with %s', (_description, text, number) => {
  expect(parseCardText(text).number).toBe(number);
});

test('does not append a CVC that would also pass the Luhn check', () => {
  expect(parseCardText('4242 4242 4242 4242 428').number).toHaveLength(19);
  expect(parseCardText('4242 4242 4242 4242\n428').number).toHaveLength(16);
});

test.each([
  ['a misread digit', '4242 4242 4242 4243'],
  ['a covered group', '4242 4242 4242'],
  ['an IBAN', 'AE07 0331 2345 6789 0123 456'],
  ['no text', ''],
])('finds no number in %s', (_description, text) => {
  expect(parseCardText(text).number).toBeUndefined();
});

test.each([
  ['two dates on a line', 'VALID FROM 11/24 VALID THRU 08/29'],
  ['two dates with the expiry first', 'EXP 08/29\nMEMBER SINCE 09/12'],
  ['a date range', '11/24-08/29'],
  ['two dates in one year', '02/29 08/29'],
  ['a four-digit year', 'EXPIRES 08/2029'],
  ['O for 0', 'GOOD THRU O8/29'],
  ['spaces around the slash', '08 / 29'],
  ['no space after the label', 'THRU08/29'],
])('reads the expiry from %s', (_description, text) => {
  expect(parseCardText(text).expiry).toBe('08/29');
});

test.each(['24/7 support', '13/29', '4012-1111-1111-1117'])(
  'finds no expiry in "%s"',
  text => {
    expect(parseCardText(text).expiry).toBeUndefined();
  },
);
