import { fireEvent, render, screen } from '@testing-library/react-native';

import { CodeInput } from '../../src/components/CodeInput';
import i18n from '../../src/i18n';

test.each([
  ['a digit after a refused code starts a new code', 'Wrong', '1234569', '9'],
  [
    'a paste after a refused code replaces it',
    'Wrong',
    '123456987654',
    '987654',
  ],
  [
    'deleting a digit of a refused code keeps the rest',
    'Wrong',
    '12345',
    '12345',
  ],
  ['a seventh digit is otherwise ignored', null, '1234569', '123456'],
])('%s', (_title, error, text, expected) => {
  const onChange = jest.fn();
  render(<CodeInput value="123456" error={error} onChange={onChange} />);

  fireEvent.changeText(screen.getByLabelText(i18n.t('codeInput')), text);

  expect(onChange).toHaveBeenCalledWith(expected);
});
