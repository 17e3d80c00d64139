import { Keyboard } from 'react-native';

import { showValidationToast } from '../Toast';

/** Returns whether `form` is valid. A field's own error may be off screen, so it is also a toast. */
export async function validateWithToast(form) {
  const [message] = Object.values(await form.validateForm());
  if (message) {
    Keyboard.dismiss();
    showValidationToast(message);
  }
  return !message;
}
