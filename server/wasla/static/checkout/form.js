/** The page's own fields: their errors, their values, and keeping those across a reload. */
import { form, showMessage, texts } from './dom.js';

const STORAGE_KEY = `wasla:${location.pathname}`;
const ADDRESS_PREFIX = 'shippingAddress.';

export function showFieldError(input, message = '') {
  const element = document.getElementById(`${input.name}-error`);
  if (element) {
    element.textContent = message;
    input.setAttribute('aria-invalid', Boolean(message));
  }
}

/** Shows the messages whose keys name a field, and returns whether there was one. */
export function showFieldErrors(messagesByName = {}) {
  const inputs = [...form.querySelectorAll('input')].filter(
    input => messagesByName[input.name],
  );
  inputs.forEach(input => showFieldError(input, messagesByName[input.name]));
  inputs[0]?.focus();
  return inputs.length > 0;
}

export function validateFields() {
  const messagesByName = {};
  for (const input of form.querySelectorAll('input')) {
    if (input.required && !input.value.trim()) {
      messagesByName[input.name] = texts.required;
    } else if (input.validity.typeMismatch) {
      messagesByName[input.name] = texts.invalidEmail;
    }
  }
  return !showFieldErrors(messagesByName);
}

export function readPayerDetails() {
  const entries = [...new FormData(form)]
    .map(([name, value]) => [name, value.trim()])
    .filter(([, value]) => value);
  const address = entries
    .filter(([name]) => name.startsWith(ADDRESS_PREFIX))
    .map(([name, value]) => [name.slice(ADDRESS_PREFIX.length), value]);
  const { name, email } = Object.fromEntries(entries);
  return {
    name,
    email,
    shippingAddress: address.length ? Object.fromEntries(address) : null,
  };
}

function updatePostcodeRequirement() {
  const country = form.elements[`${ADDRESS_PREFIX}country`];
  if (country) {
    const postcode = form.elements[`${ADDRESS_PREFIX}postalCode`];
    const isRequired = 'postcode' in country.selectedOptions[0].dataset;
    if (postcode.required !== isRequired) {
      postcode.required = isRequired;
      showFieldError(postcode);
    }
  }
}

// Storage throws where the browser blocks it; the page then works without the saved values.
function readDraft() {
  try {
    return JSON.parse(sessionStorage.getItem(STORAGE_KEY)) ?? {};
  } catch {
    return {};
  }
}

function writeDraft(draft) {
  try {
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(draft));
  } catch {}
}

/** Saves the typed values for this tab, with a `notice` to show after the next load. */
export function saveDraft(notice) {
  writeDraft({ values: Object.fromEntries(new FormData(form)), notice });
}

export function clearDraft() {
  writeDraft({});
}

export function setUpForm() {
  const { values = {}, notice } = readDraft();
  for (const [name, value] of Object.entries(values)) {
    if (form.elements[name]) {
      form.elements[name].value = value;
    }
  }
  saveDraft();
  showMessage('reload-notice', notice);
  updatePostcodeRequirement();
  form.addEventListener('input', ({ target }) => {
    showFieldError(target);
    updatePostcodeRequirement();
    saveDraft();
  });
}
