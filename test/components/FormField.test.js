import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { ApiError } from '../../src/api/ApiError';
import { Button } from '../../src/components/Button';
import { FormField } from '../../src/components/TextField';
import { useApiForm } from '../../src/hooks/useApiForm';

const FIELD_NAMES = ['name', 'email', 'phone'];

function TestForm(config) {
  const form = useApiForm({
    initialValues: { name: '', email: '', phone: '' },
    ...config,
  });
  return (
    <>
      {FIELD_NAMES.map(name => (
        <FormField key={name} form={form} name={name} label={name} />
      ))}
      <Button title="Save" onPress={form.submitForm} />
    </>
  );
}

async function submitForm(config) {
  render(<TestForm {...config} />);
  await act(async () => fireEvent.press(screen.getByText('Save')));
}

function listFocusedLabels() {
  return TextInput.prototype.focus.mock.contexts.map(
    input => input.props['aria-label'],
  );
}

beforeEach(() => TextInput.prototype.focus.mockClear());

test('a refused submit focuses the first invalid field', async () => {
  await submitForm({ validate: () => ({ phone: 'Bad', email: 'Bad' }) });

  expect(listFocusedLabels()).toEqual(['email']);
});

test('a field that the server refuses takes the focus', async () => {
  const error = new ApiError({ status: 422, fields: { phone: 'Bad' } });

  await submitForm({ onSubmit: () => Promise.reject(error) });

  expect(listFocusedLabels()).toEqual(['phone']);
});

test('correcting a field does not move the focus to the next error', async () => {
  await submitForm({
    validate: ({ email }) => ({
      phone: 'Bad',
      ...(!email && { email: 'Bad' }),
    }),
  });

  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('email'), 'a'),
  );

  expect(listFocusedLabels()).toEqual(['email']);
});
