import { normalizeDigits } from '../../utils/digits';

/** Returns the fields of a new customer, with the `search` that found nobody in the right one. */
export function prefillCustomer(search) {
  const text = search.trim();
  if (text.includes('@')) {
    return { email: text };
  }
  const isPhone = /^[+\d][\d\s()-]+$/.test(normalizeDigits(text));
  return isPhone ? { displayPhone: text } : { name: text };
}
