import { detectCardBrand, isValidCardNumber } from '../../../utils/cards';
import { extractDigits } from '../../../utils/digits';

const DIGIT_GROUP = /[\d٠-٩۰-۹]+/g;
const DIGIT_GROUP_RUN = /[\d٠-٩۰-۹]+(?:[\s.-]{1,3}[\d٠-٩۰-۹]+)*/g;
const MAX_GROUP_COUNT = 19;

/** Masks each span of whole digit groups in `run` that forms a card number. */
function maskDigitRun(run) {
  const groups = Array.from(run.matchAll(DIGIT_GROUP));
  for (const [index, first] of groups.entries()) {
    for (const last of groups.slice(index, index + MAX_GROUP_COUNT)) {
      const end = last.index + last[0].length;
      const digits = extractDigits(run.slice(first.index, end));
      if (detectCardBrand(digits) && isValidCardNumber(digits)) {
        const remainder = maskDigitRun(run.slice(end));
        return `${run.slice(0, first.index)}•••• ${digits.slice(-4)}${remainder}`;
      }
    }
  }
  return run;
}

/** The server masks notes too, but a charge's note is stored on the phone before it is sent. */
export function maskCardNumbers(text) {
  return text.replace(DIGIT_GROUP_RUN, maskDigitRun);
}
