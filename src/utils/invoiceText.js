import i18n from '../i18n';
import { joinDetails } from './bidi';

const translate = (key, values) => i18n.t(`invoices:${key}`, values);

/** A template is the recurring invoice itself; its children are the ones that get paid. */
export function isTemplate(invoice) {
  return (invoice.recurrence ?? 'none') !== 'none';
}

export function isPayable(invoice) {
  return (
    ['sent', 'viewed', 'overdue'].includes(invoice.state) &&
    !isTemplate(invoice)
  );
}

function describeDueDate(invoice, dates) {
  const dayCount = dates.countDaysFromToday(invoice.dueDate);
  if (dayCount < 0 && invoice.state !== 'draft') {
    return translate('summary.late', { count: -dayCount });
  }
  if (dayCount === 0 || dayCount === 1) {
    return translate(`summary.${dayCount === 0 ? 'dueToday' : 'dueTomorrow'}`);
  }
  return translate('summary.due', {
    date: dates.formatShortDate(invoice.dueDate),
  });
}

function describeSeriesProgress(template, dates) {
  if (template.state === 'draft') {
    const date = dates.formatShortDate(template.issueDate);
    return translate('summary.starts', { date });
  }
  if (template.nextIssueDate) {
    const date = dates.formatShortDate(template.nextIssueDate);
    return translate('summary.next', { date });
  }
  return translate(
    template.state === 'void' ? 'summary.stopped' : 'summary.finished',
  );
}

/** Returns "monthly, 2 of 12" for a child of a series. */
export function describePeriod({ parent, periodIndex }) {
  return translate(
    parent.recurrenceCount ? 'summary.periodOfCount' : 'summary.period',
    {
      recurrence: translate(`summary.${parent.recurrence}`),
      position: periodIndex + 1,
      total: parent.recurrenceCount,
    },
  );
}

/** Returns where the invoice stands in time, such as "due 24 Jan" or "next 10 Feb". */
export function describeProgress(invoice, dates) {
  if (isTemplate(invoice)) {
    return describeSeriesProgress(invoice, dates);
  }
  if (invoice.state !== 'paid' && invoice.state !== 'void') {
    return describeDueDate(invoice, dates);
  }
  if (invoice.parent) {
    return describePeriod(invoice);
  }
  return invoice.paidAt
    ? translate('summary.paid', { date: dates.formatShortDate(invoice.paidAt) })
    : null;
}

/**
 * Returns a list row's subtitle, such as "INV-0042 · due 24 Jan".
 *
 * @param {import('../api/schema').components['schemas']['Invoice']} invoice
 * @param {ReturnType<import('../hooks/useDates').useDates>} dates
 */
export function describeInvoice(invoice, dates) {
  const label = isTemplate(invoice)
    ? translate(`recurrence.${invoice.recurrence}`)
    : (invoice.number ?? translate('invoice'));
  return joinDetails(label, describeProgress(invoice, dates));
}

/** Returns "3 days before" for a reminder's days relative to the due date. */
export function describeReminderOffset(offsetDays) {
  if (offsetDays === 0) {
    return translate('reminders.onDueDate');
  }
  return translate(offsetDays < 0 ? 'reminders.before' : 'reminders.after', {
    count: Math.abs(offsetDays),
  });
}

/** Returns "Monthly · 12 invoices" for a template or an editor's values. */
export function describeRecurrence(series, dates) {
  const { recurrence, recurrenceCount, recurrenceEnd } = series;
  return joinDetails(
    translate(`recurrence.${recurrence}`),
    recurrenceCount && translate('invoiceCount', { count: recurrenceCount }),
    recurrenceEnd &&
      translate('repeat.until', { date: dates.formatDate(recurrenceEnd) }),
  );
}

export function formatFileSize(sizeBytes) {
  const kilobytes = Math.max(1, Math.round(sizeBytes / 1024));
  return kilobytes < 1024
    ? translate('attachments.kilobytes', { size: kilobytes })
    : translate('attachments.megabytes', {
        size: (kilobytes / 1024).toFixed(1),
      });
}

export function getFileIcon(mime) {
  return mime?.startsWith('image/') ? 'image-outline' : 'file-document-outline';
}

/** Returns the message that follows a successful Send. */
export function describeSendResult(invoice) {
  return isTemplate(invoice)
    ? translate('send.seriesDone')
    : translate('send.done', { number: invoice.number });
}
