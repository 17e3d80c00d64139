import i18n from '../../i18n';
import { joinDetails } from '../../utils/bidi';

const translate = (key, values) => i18n.t(`invoices:${key}`, values);

/** A template is the recurring invoice itself; its children are the ones that get paid. */
export function isTemplate(invoice) {
  return (invoice.recurrence ?? 'none') !== 'none';
}

export function describeDueDate(invoice, dates) {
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

function describeProgress(invoice, dates) {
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
 * @param {import('../../api/schema').components['schemas']['Invoice']} invoice
 * @param {ReturnType<import('../../hooks/useDates').useDates>} dates
 */
export function describeInvoice(invoice, dates) {
  return isTemplate(invoice)
    ? joinDetails(
        translate(`recurrence.${invoice.recurrence}`),
        describeSeriesProgress(invoice, dates),
      )
    : joinDetails(
        invoice.number ?? translate('invoice'),
        describeProgress(invoice, dates),
      );
}
