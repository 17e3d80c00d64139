import { detectCardBrand, isValidCardNumber } from '../../utils/cards';
import { normalizeDigits } from '../../utils/digits';

/** Letters that text recognition reports for embossed digits. */
const DIGITS_BY_LOOKALIKE = {
  O: '0',
  o: '0',
  D: '0',
  Q: '0',
  I: '1',
  l: '1',
  '|': '1',
  Z: '2',
  S: '5',
  b: '6',
  G: '6',
  B: '8',
};
const MIN_JOINED_LENGTH = 15;
const MAX_NUMBER_LENGTH = 19;
const DATE_PATTERN = /(?:^|[^\d/])(0[1-9]|1[0-2]) ?\/ ?(?:20)?(\d\d)(?![\d/])/g;

/** Corrects lookalike letters in a word that has a digit or is a group of zeros. */
function correctWord(word) {
  const corrected = word.replace(
    /\D/g,
    character => DIGITS_BY_LOOKALIKE[character] ?? character,
  );
  return /\d|^O+$/.test(word) && /^[\d/-]+$/.test(corrected) ? corrected : word;
}

/** Returns the digits of each run of numeric groups on a line, in reading order. */
function listDigitRuns(lines) {
  return lines
    .flatMap(line => line.replace(DATE_PATTERN, '|').split(/[^\d -]+/))
    .map(run => run.replace(/\D/g, ''))
    .filter(Boolean);
}

/** Returns each concatenation of neighbouring runs that has a card number's length, shortest first. */
function listJoinedRuns(runs) {
  return runs.flatMap((firstRun, index) => {
    const candidates = [];
    let digits = firstRun;
    for (const run of runs.slice(index + 1)) {
      digits += run;
      if (
        digits.length >= MIN_JOINED_LENGTH &&
        digits.length <= MAX_NUMBER_LENGTH
      ) {
        candidates.push(digits);
      }
    }
    return candidates;
  });
}

/** A number on one line wins, so that a CVC on the next line never extends it. */
function findNumber(lines) {
  const runs = listDigitRuns(lines);
  return [...runs, ...listJoinedRuns(runs)].find(
    digits => detectCardBrand(digits) && isValidCardNumber(digits),
  );
}

/** The other dates on a card, "valid from" and "member since", are earlier than its expiry. */
function findExpiry(lines) {
  const [latest] = lines
    .flatMap(line => [...line.matchAll(DATE_PATTERN)])
    .map(([, month, year]) => ({ month, year }))
    .sort((a, b) => b.year - a.year || b.month - a.month);
  return latest && `${latest.month}/${latest.year}`;
}

/**
 * Extracts a card's number and expiry, and nothing else, from recognized text.
 * @returns {{number?: string, expiry?: string}} `expiry` is "MM/YY".
 */
export function parseCardText(text) {
  const lines = normalizeDigits(text)
    .split('\n')
    .map(line => line.split(/\s+/).map(correctWord).join(' '));
  return { number: findNumber(lines), expiry: findExpiry(lines) };
}
