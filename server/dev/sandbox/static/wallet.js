import { createToken, postToParent, settings } from './frame.js';

const form = document.querySelector('form');

form.addEventListener('submit', async event => {
  event.preventDefault();
  form.querySelector('button').disabled = true;
  const { token } = await createToken({
    number: form.elements.number.value,
    expiry_month: 12,
    expiry_year: new Date().getFullYear() + 3,
    cvc: '123',
    wallet: settings.wallet,
  });
  const email = form.elements.email.value;
  postToParent(token ? { type: 'token', token, email } : { type: 'error' });
});
