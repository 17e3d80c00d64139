import { isRtl } from '../constants/layout';

const RIGHT_TO_LEFT_MARK = '\u200F';
const STRONG_CHARACTER = /([A-Za-z])|[\u0621-\u064A\u200F]/;

/** Keeps `text`, such as a signed amount or a phone number, left to right inside Arabic text. */
export function isolateLeftToRight(text) {
  return isRtl ? `\u2066${text}\u2069` : text;
}

/** Joins the non-empty `parts` with dots; each part keeps its own direction. */
export function joinDetails(...parts) {
  const presentParts = parts.filter(Boolean);
  if (!isRtl) {
    return presentParts.join(' · ');
  }
  // Android takes a paragraph's direction from its first strong character outside isolates.
  const prefix = presentParts.length > 1 ? RIGHT_TO_LEFT_MARK : '';
  return prefix + presentParts.map(part => `\u2068${part}\u2069`).join(' · ');
}

/** Returns 'ltr' or 'rtl' by the first Latin or Arabic letter of `text`, or null without one. */
export function detectDirection(text) {
  const match = STRONG_CHARACTER.exec(text);
  return match && (match[1] ? 'ltr' : 'rtl');
}
