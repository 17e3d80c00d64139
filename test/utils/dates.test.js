import i18n from '../../src/i18n';
import { createDateFormatter } from '../../src/utils/dates';

const dubai = createDateFormatter(240);

afterEach(() => i18n.changeLanguage('en'));

test('a timestamp falls on the merchant’s day', () => {
  expect(dubai.formatDateTime('2027-01-31T20:30:00+00:00')).toBe(
    '1 Feb 2027, 12:30 AM',
  );
});

test('a date without a time is not shifted', () => {
  expect(dubai.formatDate('2027-01-31')).toBe('31 Jan 2027');
});

test('the end of a day is in the merchant’s zone', () => {
  expect(dubai.getEndOfDay('2027-01-31')).toBe('2027-01-31T19:59:59.000Z');
});

test('Arabic dates are Gregorian, in Latin digits', async () => {
  await i18n.changeLanguage('ar');

  expect(dubai.formatDate('2027-01-31')).toBe('31 يناير 2027');
});

test.each([
  ['07:59', '11:59 ص'],
  ['08:01', '12:01 م'],
  ['20:01', '12:01 ص'],
])('in Arabic, %s UTC reads %s', async (utcTime, expected) => {
  await i18n.changeLanguage('ar');

  expect(dubai.formatTime(`2027-01-31T${utcTime}:00+00:00`)).toBe(expected);
});
