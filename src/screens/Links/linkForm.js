/**
 * @typedef {import('../../components/Documents/documentForm').DocumentValues & {title: string, singleUse: boolean, expiresAt: ?string, internalNote: string}} LinkValues
 */
import * as yup from 'yup';

import {
  buildEmptyDocument,
  documentRules,
  pickDocumentValues,
} from '../../components/Documents/documentForm';
import i18n from '../../i18n';
import { noteRule, optionalNameRule } from '../../utils/validation';

const hasPassed = timestamp =>
  Boolean(timestamp) && Date.parse(timestamp) <= Date.now();

export const linkSchema = yup.object({
  ...documentRules,
  title: optionalNameRule,
  internalNote: noteRule,
  expiresAt: yup
    .string()
    .nullable()
    .test(
      'future',
      () => i18n.t('links:expiry.passed'),
      timestamp => !hasPassed(timestamp),
    ),
});

/** @returns {LinkValues} */
export function buildEmptyLink(account) {
  return {
    ...buildEmptyDocument(account),
    title: '',
    singleUse: true,
    expiresAt: null,
    internalNote: '',
  };
}

/** Returns the body of an update or a preview, from LinkValues or from a link. */
export function pickLinkFields(source) {
  return {
    ...pickDocumentValues(source),
    title: source.title.trim(),
    singleUse: source.singleUse,
    expiresAt: source.expiresAt,
  };
}

/** @returns {LinkValues} From a link, or from a draft's body. */
export function pickLinkValues(source) {
  return { ...pickLinkFields(source), internalNote: source.internalNote ?? '' };
}

/** @returns {LinkValues} A shared charge has no items, so its amount becomes one. */
export function buildDuplicateValues(link) {
  const chargeItem = {
    name: i18n.t('links:chargeItem'),
    qty: 1,
    unitMinor: link.subtotalMinor,
  };
  return pickLinkValues({
    ...link,
    items: link.items.length > 0 ? link.items : [chargeItem],
    expiresAt: hasPassed(link.expiresAt) ? null : link.expiresAt,
  });
}
