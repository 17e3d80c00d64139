/**
 * An attachment in the editor. It has `file` until it is uploaded, and `id` is its id on the server.
 * @typedef {{id: string, fileName: string, mime: string, sizeBytes: number, file?: object}} EditorAttachment
 */

/**
 * @typedef {import('../../../components/Documents/documentForm').DocumentValues & {
 *   customerId: ?string, recipientName: string, recipientEmail: string, title: string,
 *   issueDate: string, dueDate: string, remindersOn: boolean, language: 'en'|'ar',
 *   recurrence: string, recurrenceEnd: ?string, recurrenceCount: ?number,
 *   attachments: EditorAttachment[]
 * }} InvoiceValues
 */
import * as yup from 'yup';

import {
  buildEmptyDocument,
  documentRules,
  pickDocumentValues,
} from '../../../components/Documents/documentForm';
import i18n from '../../../i18n';

// The server enforces the same limits.
export const MIN_DATE = '2000-01-01';
export const MAX_DATE = '2099-12-31';
export const MAX_RECURRENCE_COUNT = 520;

const DEFAULT_TERM_DAYS = 14;

export const NO_RECURRENCE = {
  recurrence: 'none',
  recurrenceEnd: null,
  recurrenceCount: null,
};

export function pickRecipient(customer) {
  return {
    customerId: customer?.id ?? null,
    recipientName: customer?.name ?? '',
    recipientEmail: customer?.email ?? '',
  };
}

/** @returns {InvoiceValues} */
export function buildEmptyInvoice(account, dates, customer) {
  const today = dates.getToday();
  return {
    ...buildEmptyDocument(account),
    ...pickRecipient(customer),
    ...NO_RECURRENCE,
    title: '',
    issueDate: today,
    dueDate: dates.addToDate(today, DEFAULT_TERM_DAYS),
    remindersOn: true,
    language: i18n.language,
    attachments: [],
  };
}

function pickInvoiceFields(source) {
  return {
    ...pickDocumentValues(source),
    customerId: source.customerId,
    title: source.title,
    issueDate: source.issueDate,
    dueDate: source.dueDate,
    recurrence: source.recurrence,
    recurrenceEnd: source.recurrenceEnd,
    recurrenceCount: source.recurrenceCount,
    remindersOn: source.remindersOn,
    language: source.language,
  };
}

/** Returns the InvoiceValues of an invoice from the API, or of a local draft's merged parts. */
export function pickInvoiceValues(source) {
  return {
    ...pickInvoiceFields(source),
    recipientName: source.recipientName,
    recipientEmail: source.recipientEmail,
    attachments: source.attachments,
  };
}

function countDaysBetween(startDate, endDate, dates) {
  return (
    dates.countDaysFromToday(endDate) - dates.countDaysFromToday(startDate)
  );
}

export function countTermDays({ issueDate, dueDate }, dates) {
  return countDaysBetween(issueDate, dueDate, dates);
}

/** Returns `values` issued on `issueDate`, with the same payment term. */
export function changeIssueDate(values, issueDate, dates) {
  const dueDate = dates.addToDate(issueDate, countTermDays(values, dates));
  return { ...values, issueDate, dueDate };
}

/** Returns values that are issued today, with the payment term and series length of `invoice`. */
export function buildDuplicateValues(invoice, dates) {
  const today = dates.getToday();
  const shiftDays = countDaysBetween(invoice.issueDate, today, dates);
  return {
    ...changeIssueDate(pickInvoiceValues(invoice), today, dates),
    title: invoice.title === invoice.number ? '' : invoice.title,
    recurrenceEnd:
      invoice.recurrenceEnd &&
      dates.addToDate(invoice.recurrenceEnd, shiftDays),
  };
}

/** Returns the request body. Files that are not uploaded yet follow in their own requests. */
export function buildInvoiceBody(values) {
  return {
    ...pickInvoiceFields(values),
    attachmentIds: values.attachments
      .filter(attachment => !attachment.file)
      .map(attachment => attachment.id),
  };
}

/** Returns what a local draft needs, besides its body, to reopen in the editor. */
export function buildEditorState(values) {
  return {
    recipientName: values.recipientName,
    recipientEmail: values.recipientEmail,
    attachments: values.attachments.filter(attachment => !attachment.file),
  };
}

export const invoiceSchema = yup.object({
  customerId: yup.string().required(() => i18n.t('invoices:errors.customer')),
  ...documentRules,
  recurrenceEnd: yup
    .string()
    .nullable()
    .test(
      'notBeforeIssueDate',
      () => i18n.t('invoices:errors.recurrenceEnd'),
      (date, { parent }) => !date || date >= parent.issueDate,
    ),
});
