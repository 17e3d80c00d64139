import { render, screen } from '@testing-library/react-native';

import { Sheet } from '../../src/components/Sheet';

test('an open sheet shows new props', () => {
  render(<Sheet isOpen title="First" />);

  screen.rerender(<Sheet isOpen title="Second" />);

  expect(screen.getByRole('heading')).toHaveTextContent('Second');
});

test('a closing sheet ignores new props', () => {
  render(<Sheet isOpen title="First" />);
  screen.rerender(<Sheet isOpen={false} title="First" />);

  screen.rerender(<Sheet isOpen={false} title="Second" />);

  expect(screen.getByRole('heading')).toHaveTextContent('First');
});
