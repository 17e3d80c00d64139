import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DatePickerDialog } from '../../src/adapters/DatePickerDialog';
import { setPlatform } from '../support/setPlatform';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const LATE_EVENING = new Date(2027, 0, 31, 23, 30);
const props = {
  value: '2027-01-10',
  minimumDate: '2027-01-05',
  onSelect: jest.fn(),
  onCancel: jest.fn(),
};

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('on iOS', () => {
  beforeEach(() => {
    render(<DatePickerDialog {...props} />);
    fireEvent(
      screen.UNSAFE_getByType('DateTimePicker'),
      'valueChange',
      {},
      LATE_EVENING,
    );
  });

  test('Done selects the day shown', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onSelect.mock.calls).toEqual([['2027-01-31']]);
  });

  test('Cancel selects nothing', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onSelect).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => {
    setPlatform('android');
    render(<DatePickerDialog {...props} />);
  });

  test("opens on the dates in the phone's zone", () => {
    expect(getDialog()).toMatchObject({
      value: new Date(2027, 0, 10),
      minimumDate: new Date(2027, 0, 5),
      maximumDate: undefined,
    });
  });

  test('selects the day picked', () => {
    getDialog().onValueChange({}, LATE_EVENING);

    expect(props.onSelect.mock.calls).toEqual([['2027-01-31']]);
  });

  test('cancels on dismissal', () => {
    getDialog().onDismiss();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test('does not reopen when its parent renders', () => {
    screen.rerender(<DatePickerDialog {...props} onSelect={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
