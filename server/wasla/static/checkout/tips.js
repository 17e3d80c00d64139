/** The chosen tip. Every amount comes from the server as a quote. */
import { sendRequest } from './api.js';
import { form, texts } from './dom.js';
import { showFieldError } from './form.js';

const baseQuote = JSON.parse(form.dataset.quote);

/** Returns the quote of the chosen tip, or null after showing why a typed tip has none. */
export async function fetchQuote() {
  const choice = form.querySelector('[name=tip]:checked');
  if (!choice) {
    return baseQuote;
  }
  if (choice.dataset.quote) {
    return JSON.parse(choice.dataset.quote);
  }
  const input = form.elements.tipAmount;
  const amount = input.value;
  const { status, body } = await sendRequest('GET', '/tip', {
    query: { amount },
  });
  if (!choice.checked || input.value !== amount) {
    return fetchQuote();
  }
  showFieldError(input, status === 200 ? '' : (body.message ?? texts.offline));
  return status === 200 ? body : null;
}

/** Shows the total with the tip, and returns the label for the Pay button. */
export async function updateTipTotal() {
  const { payLabel, totalLabel } = (await fetchQuote()) ?? baseQuote;
  document.getElementById('tip-total')?.replaceChildren(totalLabel);
  return payLabel;
}

export function watchTip(onChange) {
  form.addEventListener('input', ({ target }) => {
    if (target.name === 'tip' || target.name === 'tipAmount') {
      onChange();
    }
  });
  // Arrow keys also raise "click", with a `detail` of 0, and must keep the focus in the group.
  form.querySelector('[value=other]')?.addEventListener('click', event => {
    if (event.detail > 0) {
      form.elements.tipAmount.focus();
    }
  });
}
