import i18n from '../i18n';
import { isolateLeftToRight } from './bidi';

const NO_BREAK_SPACE = '\u00A0';

/** Returns "Visa •••• 4242", with `isShort` "Visa 4242", or '' before the card is known. */
export function describeCard({ cardBrand, last4 }, { isShort = false } = {}) {
  if (!last4) {
    return '';
  }
  const brand = i18n.t([`cardBrands.${cardBrand}`, 'cardBrands.other']);
  const parts = isShort ? [brand, last4] : [brand, '••••', last4];
  return isolateLeftToRight(parts.join(NO_BREAK_SPACE));
}

/** Returns `title`, a few words for a list, and `advice`, which says what to do next. */
export function describeFailure(failureCode) {
  const translate = part =>
    i18n.t([`failures.${failureCode}.${part}`, `failures.other.${part}`]);
  return { title: translate('title'), advice: translate('advice') };
}
