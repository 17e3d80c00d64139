import {
  createToken,
  listenToParent,
  postToParent,
  settings,
} from './frame.js';

const container = document.getElementById('fields');
const texts = JSON.parse(container.dataset.texts);
const [numberInput, expiryInput, cvcInput] =
  container.querySelectorAll('input');

/** Returns the digits of `text`, with Arabic-Indic and Persian ones as Latin. */
function extractDigits(text) {
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => digit.charCodeAt(0) % 16)
    .replace(/\D/g, '');
}

function passesLuhnCheck(digits) {
  const values = [...digits]
    .reverse()
    .map((digit, index) => (index % 2 ? digit * 2 : Number(digit)));
  return (
    values.reduce((sum, value) => sum + (value > 9 ? value - 9 : value), 0) %
      10 ===
    0
  );
}

function findBrand(digits = extractDigits(numberInput.value)) {
  return settings.brands.find(({ prefix }) =>
    new RegExp(`^(${prefix})`).test(digits),
  );
}

function formatNumber(text) {
  const digits = extractDigits(text);
  const pattern =
    findBrand(digits)?.id === 'amex'
      ? /^(\d{0,4})(\d{0,6})(\d{0,5})/
      : /^(\d{0,4})(\d{0,4})(\d{0,4})(\d{0,4})(\d{0,3})/;
  return digits.match(pattern).slice(1).join(' ').trim();
}

/** Accepts "829", "0829", "1/29" and autofill's "08/2029". */
function formatExpiry(text) {
  const hasOneDigitMonth =
    /^[2-9]/.test(extractDigits(text)) || /^[1١۱]\//.test(text);
  const digits = (hasOneDigitMonth ? '0' : '') + extractDigits(text);
  const year =
    digits.length === 6 && digits.startsWith('20', 2)
      ? digits.slice(4)
      : digits.slice(2, 4);
  return [digits.slice(0, 2), year].filter(Boolean).join(' / ');
}

function readCard() {
  const expiry = extractDigits(expiryInput.value);
  return {
    number: extractDigits(numberInput.value),
    expiry_month: Number(expiry.slice(0, 2)),
    expiry_year: 2000 + Number(expiry.slice(2)),
    cvc: cvcInput.value,
  };
}

function findNumberError({ number }) {
  if (number.length < 13 || !passesLuhnCheck(number)) {
    return 'invalid_number';
  }
  return findBrand() ? null : 'unsupported_card';
}

function findExpiryError({ expiry_month: month, expiry_year: year }) {
  const isValid =
    month >= 1 && month <= 12 && new Date(year, month) > new Date();
  return isValid ? null : 'invalid_expiry';
}

function findCvcError({ cvc }) {
  return cvc.length === (findBrand()?.id === 'amex' ? 4 : 3)
    ? null
    : 'invalid_cvc';
}

const fields = [
  { input: numberInput, format: formatNumber, findError: findNumberError },
  { input: expiryInput, format: formatExpiry, findError: findExpiryError },
  {
    input: cvcInput,
    format: text => extractDigits(text).slice(0, 4),
    findError: findCvcError,
  },
];

function showError(input, code) {
  input.setAttribute('aria-invalid', Boolean(code));
  document.getElementById(`${input.id}-error`).textContent = texts[code] ?? '';
}

/** Rewrites the value, and keeps the caret after the same digit. */
function applyFormat({ input, format }) {
  const isCaretAtEnd = input.selectionStart === input.value.length;
  const digitCount = extractDigits(
    input.value.slice(0, input.selectionStart),
  ).length;
  input.value = format(input.value);
  if (!isCaretAtEnd) {
    const index = input.value.match(`^(\\D*\\d){0,${digitCount}}`)[0].length;
    input.setSelectionRange(index, index);
  }
}

/** Moves on from a complete value. A UnionPay number can continue past 16 digits. */
function focusNextField(field) {
  const card = readCard();
  const numberLength = { amex: 15, unionpay: 19 }[findBrand()?.id] ?? 16;
  const nextInput = fields[fields.indexOf(field) + 1]?.input;
  const isComplete =
    !field.findError(card) &&
    (field.input !== numberInput || card.number.length === numberLength);
  if (isComplete && nextInput?.value === '') {
    nextInput.focus();
  }
}

async function tokenizeCard() {
  const card = readCard();
  fields.forEach(({ input, findError }) => showError(input, findError(card)));
  const invalidField = fields.find(({ findError }) => findError(card));
  if (invalidField) {
    invalidField.input.focus();
    postToParent({ type: 'invalid' });
    return;
  }
  const { token } = await createToken(card);
  postToParent(token ? { type: 'token', token } : { type: 'error' });
}

for (const field of fields) {
  const { input, findError } = field;
  input.addEventListener('input', ({ inputType }) => {
    applyFormat(field);
    showError(input, null);
    document.getElementById('brand').textContent = findBrand()?.name ?? '';
    if (inputType?.startsWith('insert')) {
      focusNextField(field);
    }
  });
  input.addEventListener('blur', () =>
    showError(input, input.value && findError(readCard())),
  );
  input.addEventListener('keydown', ({ key }) => {
    if (key === 'Enter') {
      postToParent({ type: 'submit' });
    }
  });
}

listenToParent('tokenize', tokenizeCard);
new ResizeObserver(() =>
  postToParent({ type: 'resize', height: container.offsetHeight }),
).observe(container);
postToParent({ type: 'ready', wallets: settings.wallets });
