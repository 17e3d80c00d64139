import { isRtl } from '../constants/layout';

const RIGHT_TO_LEFT_MARK = '\u200F';
const LEFT_TO_RIGHT_CHARACTER = /[A-Za-z]/;
const RIGHT_TO_LEFT_CHARACTER = /[\u0621-\u064A\u200F]/;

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

/** Isolates `text` if it has letters that run against the layout, so that its neighbours stay put. */
export function isolateOppositeText(text) {
  const oppositeDirection = isRtl ? 'ltr' : 'rtl';
  return listDirections(text).includes(oppositeDirection)
    ? `\u2068${text}\u2069`
    : text;
}

/** Returns the directions of the Latin and Arabic letters in `text`, in order of appearance. */
export function listDirections(text) {
  return [
    { direction: 'ltr', index: text.search(LEFT_TO_RIGHT_CHARACTER) },
    { direction: 'rtl', index: text.search(RIGHT_TO_LEFT_CHARACTER) },
  ]
    .filter(({ index }) => index >= 0)
    .sort((first, second) => first.index - second.index)
    .map(({ direction }) => direction);
}
