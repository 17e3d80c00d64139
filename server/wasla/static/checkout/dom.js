/** The form, the values that the server rendered into it, and the page's messages. */
export const form = document.querySelector('form');
export const settings = JSON.parse(form.dataset.settings);
export const texts = JSON.parse(form.dataset.texts);

export function showMessage(id, message) {
  const element = document.getElementById(id);
  element.hidden = !message;
  element.textContent = message ?? '';
  if (message) {
    element.scrollIntoView({ block: 'center' });
  }
}

/** Hides the form without unloading it, so that the card survives a decline. */
export function showChecking(isChecking = true) {
  const panel = document.getElementById('checking');
  const wasHidden = panel.hidden;
  panel.hidden = !isChecking;
  document.getElementById('payment').hidden = isChecking;
  if (isChecking && wasHidden) {
    panel.querySelector('h2').focus();
  }
}
