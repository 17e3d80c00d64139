const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';

/** Replaces Arabic-Indic and Persian digits and separators with Latin ones. */
export function normalizeDigits(text) {
  return text
    .replace(/[٠-٩]/g, digit => ARABIC_INDIC_DIGITS.indexOf(digit))
    .replace(/[۰-۹]/g, digit => PERSIAN_DIGITS.indexOf(digit))
    .replace(/٫/g, '.')
    .replace(/٬/g, ',');
}

export function extractDigits(text) {
  return normalizeDigits(text).replace(/\D/g, '');
}
