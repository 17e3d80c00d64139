import { render, screen } from '@testing-library/react-native';

import { AppText } from '../../src/components/AppText';
import { joinDetails } from '../../src/utils/bidi';

jest.mock('../../src/constants/layout', () => ({
  ...jest.requireActual('../../src/constants/layout'),
  isRtl: true,
}));

describe('in a right-to-left layout', () => {
  test.each([
    ['a Latin name', 'Al Noor Flowers LLC', 'ltr'],
    ['an Arabic name', 'ورد الخليج LLC', 'rtl'],
    ['a number', '5%', 'rtl'],
    ['one Latin detail', joinDetails('layla@example.com'), 'ltr'],
    ['details that start in Latin', joinDetails('Visa', 'رابط'), 'rtl'],
  ])('one line with %s has its own direction', (_, text, writingDirection) => {
    render(<AppText numberOfLines={1}>{text}</AppText>);

    expect(screen.getByText(text)).toHaveStyle({ writingDirection });
  });

  test('an English note runs left to right', () => {
    render(<AppText>Leave with reception.</AppText>);

    expect(screen.getByText(/Leave/)).toHaveStyle({ writingDirection: 'ltr' });
  });

  test('a sentence that starts with a Latin name runs right to left', () => {
    render(<AppText>Bloom يطلب الدفع</AppText>);

    expect(screen.getByText(/Bloom/)).toHaveStyle({ writingDirection: 'rtl' });
  });
});
