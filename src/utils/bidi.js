import { isRtl } from '../constants/layout';

/** Keeps `text`, such as a signed amount or a phone number, left to right inside Arabic text. */
export function isolateLeftToRight(text) {
  return isRtl ? `\u2066${text}\u2069` : text;
}

/** Joins the non-empty `parts` with dots; each part keeps its own direction. */
export function joinDetails(...parts) {
  return parts
    .filter(Boolean)
    .map(part => (isRtl ? `\u2068${part}\u2069` : part))
    .join(' · ');
}
