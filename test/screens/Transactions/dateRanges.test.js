import { buildChartBars } from '../../../src/screens/Transactions/chartBars';
import {
  NO_FILTERS,
  buildParams,
  resolveRange,
} from '../../../src/screens/Transactions/filters';
import { createDateFormatter } from '../../../src/utils/dates';

const dubaiDates = createDateFormatter(240);

// Already 1 March in Dubai.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-02-28T20:30:00Z') }));
afterEach(() => jest.useRealTimers());

test.each([
  ['today', { from: '2027-03-01', to: '2027-03-01' }],
  ['yesterday', { from: '2027-02-28', to: '2027-02-28' }],
  ['last7Days', { from: '2027-02-23', to: '2027-03-01' }],
  ['last30Days', { from: '2027-01-31', to: '2027-03-01' }],
  ['thisMonth', { from: '2027-03-01', to: '2027-03-01' }],
  ['lastMonth', { from: '2027-02-01', to: '2027-02-28' }],
  ['allTime', {}],
])("%s follows the merchant's time zone", (preset, expected) => {
  expect(resolveRange({ preset }, dubaiDates)).toEqual(expected);
});

test('a search covers all time by default', () => {
  expect(buildParams(NO_FILTERS, 'layla', dubaiDates)).toEqual({ q: 'layla' });
});

test('a search keeps a range that the user chose', () => {
  const filters = { ...NO_FILTERS, range: { preset: 'today' } };

  expect(buildParams(filters, 'layla', dubaiDates).from).toBe('2027-03-01');
});

test('a day without payments has an empty bar', () => {
  const days = [{ date: '2027-02-28', netMinor: 500 }];
  const range = { from: '2027-02-27', to: '2027-03-01' };

  const bars = buildChartBars(days, range, dubaiDates);

  expect(bars.map(bar => bar.netMinor)).toEqual([0, 500, 0]);
});

test('a year fits in 31 bars that count each day once', () => {
  const range = { from: '2026-01-01', to: '2026-12-31' };
  const days = Array.from({ length: 365 }, (_, index) => ({
    date: dubaiDates.addToDate(range.from, index),
    netMinor: 1,
  }));

  const bars = buildChartBars(days, range, dubaiDates);

  expect(bars).toHaveLength(31);
  expect(bars.reduce((sum, bar) => sum + bar.netMinor, 0)).toBe(365);
});
