import * as yup from 'yup';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../constants/limits';
import i18n from '../i18n';
import { parsePercentage } from './money';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export const getRequiredMessage = () => i18n.t('validation.required');

function buildTextRule(maxLength) {
  return yup
    .string()
    .trim()
    .max(maxLength, () => i18n.t('validation.tooLong', { limit: maxLength }));
}

export const optionalNameRule = buildTextRule(MAX_NAME_LENGTH);
export const nameRule = optionalNameRule.required(getRequiredMessage);
export const noteRule = buildTextRule(MAX_NOTE_LENGTH);

export const optionalEmailRule = yup
  .string()
  .trim()
  .matches(EMAIL_PATTERN, {
    message: () => i18n.t('validation.email'),
    excludeEmptyString: true,
  });
export const emailRule = optionalEmailRule.required(getRequiredMessage);

export const percentageRule = yup.string().test(
  'percentage',
  () => i18n.t('validation.percentage'),
  text => parsePercentage(text ?? '') !== null,
);
