import { act, fireEvent, render, screen } from '@testing-library/react-native';

import {
  ToastHost,
  hideValidationToast,
  showToast,
  showValidationToast,
} from '../../src/components/Toast';

beforeEach(() => {
  jest.useFakeTimers();
  render(<ToastHost />);
});

test('pressing a toast hides it', () => {
  act(() => showToast('Saved'));

  fireEvent.press(screen.getByText('Saved'));

  expect(screen.queryByText('Saved')).toBeNull();
});

test('hideValidationToast hides a validation toast', () => {
  act(() => showValidationToast('Add an item'));

  act(hideValidationToast);

  expect(screen.queryByText('Add an item')).toBeNull();
});

test('hideValidationToast leaves a later toast showing', () => {
  act(() => showValidationToast('Add an item'));
  act(() => showToast('Saved'));

  act(hideValidationToast);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
