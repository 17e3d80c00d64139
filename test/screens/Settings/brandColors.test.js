import { colors } from '../../../src/constants/colors';
import {
  chooseTextColor,
  parseColor,
} from '../../../src/screens/Settings/brandColors';

test.each([
  [' 1f5c4a ', '#1F5C4A'],
  ['#١٢٣abc', '#123ABC'],
  ['#1F5', null],
  ['green', null],
])('parseColor(%j) is %j', (text, expected) => {
  expect(parseColor(text)).toBe(expected);
});

test.each([
  ['#767676', colors.white],
  ['#777777', colors.black],
])('text on %s, at the contrast limit, is %s', (background, expected) => {
  expect(chooseTextColor(background)).toBe(expected);
});
