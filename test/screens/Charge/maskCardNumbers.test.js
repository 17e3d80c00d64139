import { maskCardNumbers } from '../../../src/screens/Charge/entry/maskCardNumbers';

test.each([
  ['Card 4242424242424242', 'Card •••• 4242'],
  ['3782-822463-10005 on file', '•••• 0005 on file'],
  ['Table 7 4242 4242 4242 4242 12 29', 'Table 7 •••• 4242 12 29'],
  ['٤٢٤٢ ٤٢٤٢ ٤٢٤٢ ٤٢٤٢', '•••• 4242'],
])('masks the card number in "%s"', (text, expected) => {
  expect(maskCardNumbers(text)).toBe(expected);
});

test.each(['Call 00971501234567', 'Order 4242424242424241'])(
  'keeps "%s", which has no card number',
  text => {
    expect(maskCardNumbers(text)).toBe(text);
  },
);
