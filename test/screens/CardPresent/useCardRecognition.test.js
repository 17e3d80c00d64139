import { act, renderHook } from '@testing-library/react-native';

import { useCardRecognition } from '../../../src/screens/CardPresent/useCardRecognition';

const VISA = '4242424242424242';
const MASTERCARD = '5555555555554444';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10') }));
afterEach(() => jest.useRealTimers());

/** Feeds `texts` as frames 500 ms apart, and returns the `onScan` mock. */
function recognizeFrames(texts) {
  const onScan = jest.fn();
  const { result } = renderHook(() => useCardRecognition(onScan));
  for (const text of texts) {
    act(() => result.current(text));
    act(() => jest.advanceTimersByTime(500));
  }
  return onScan;
}

test('combines a number with an expiry from a later frame', () => {
  expect(recognizeFrames([VISA, '08/29']).mock.calls).toEqual([
    [{ number: VISA, expiry: '08/29' }],
  ]);
});

test('waits past a "valid from" date for the expiry', () => {
  expect(recognizeFrames([`${VISA}\n11/24`, '08/29']).mock.calls).toEqual([
    [{ number: VISA, expiry: '08/29' }],
  ]);
});

test('reports the number alone when no frame has an expiry', () => {
  expect(recognizeFrames(Array(6).fill(VISA)).mock.calls).toEqual([
    [{ number: VISA }],
  ]);
});

test("does not give one card another's date", () => {
  const texts = [`${VISA}\n11/24`, ...Array(6).fill(MASTERCARD)];

  expect(recognizeFrames(texts).mock.calls).toEqual([[{ number: MASTERCARD }]]);
});

test('reports nothing without a number', () => {
  expect(recognizeFrames(Array(8).fill('08/29'))).not.toHaveBeenCalled();
});
