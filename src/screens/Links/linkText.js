import i18n from '../../i18n';
import { joinDetails } from '../../utils/bidi';

const translate = (key, values) => i18n.t(`links:${key}`, values);

/** A shared charge has no title, and an invoice goes by its recipient. */
export function getPayableName(payable) {
  return (
    payable.recipientName ||
    payable.title ||
    payable.customerName ||
    translate('paymentLink')
  );
}

function describeActivity(link, dates) {
  const describeEvent = (key, timestamp) => {
    const isToday = dates.countDaysFromToday(timestamp) === 0;
    const format = isToday ? dates.formatTime : dates.formatShortDate;
    return translate(`activity.${key}`, { time: format(timestamp) });
  };
  if (!link.singleUse && link.paymentCount > 0) {
    return translate('paymentCount', { count: link.paymentCount });
  }
  if (link.state === 'paid' && link.paidAt) {
    return describeEvent('paid', link.paidAt);
  }
  if (link.state !== 'active') {
    return null;
  }
  if (link.openedAt) {
    return describeEvent('opened', link.openedAt);
  }
  return link.expiresAt
    ? describeEvent('expires', link.expiresAt)
    : translate('activity.notOpened');
}

/** Returns a list row's subtitle, such as "Single use · opened 9:12 AM". */
export function describeLink(link, dates) {
  return joinDetails(
    translate(link.singleUse ? 'singleUse' : 'multiUse'),
    describeActivity(link, dates),
  );
}
