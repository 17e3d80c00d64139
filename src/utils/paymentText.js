import i18n from '../i18n';
import { isolateLeftToRight } from './bidi';

/** Returns "Visa •••• 4242", or an empty string before the card is known. */
export function describeCard({ cardBrand, last4 }) {
  if (!last4) {
    return '';
  }
  const brand = i18n.t([`cardBrands.${cardBrand}`, 'cardBrands.other']);
  return isolateLeftToRight(`${brand} •••• ${last4}`);
}

/** Returns `title`, a few words for a list, and `advice`, which says what to do next. */
export function describeFailure(failureCode) {
  const translate = part =>
    i18n.t([`failures.${failureCode}.${part}`, `failures.other.${part}`]);
  return { title: translate('title'), advice: translate('advice') };
}
