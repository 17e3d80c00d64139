import dayjs from 'dayjs';
import 'dayjs/locale/ar';
import updateLocale from 'dayjs/plugin/updateLocale';
import utc from 'dayjs/plugin/utc';

import i18n from '../i18n';

dayjs.extend(utc);
dayjs.extend(updateLocale);
// dayjs's Arabic locale labels the hour from noon as morning.
dayjs.updateLocale('ar', { meridiem: hour => (hour < 12 ? 'ص' : 'م') });

const ISO_DATE = 'YYYY-MM-DD';

/**
 * Returns date functions for the zone at `utcOffsetMinutes`. Each takes an ISO timestamp or a
 * "YYYY-MM-DD" date. dayjs carries its own locale data, which Hermes lacks.
 */
export function createDateFormatter(utcOffsetMinutes) {
  /** The result is in UTC mode and reads as the zone's wall-clock time. */
  function parseLocal(value) {
    const isDateOnly = typeof value === 'string' && value.length === 10;
    return dayjs
      .utc(value)
      .add(isDateOnly ? 0 : utcOffsetMinutes, 'minute')
      .locale(i18n.language);
  }

  const format = (value, pattern) => parseLocal(value).format(pattern);
  const formatNamed = (value, name) => format(value, i18n.t(`dates.${name}`));
  const getLocalDate = value => format(value, ISO_DATE);
  const getToday = () => getLocalDate(Date.now());
  const addToDate = (date, count, unit = 'day') =>
    parseLocal(date).add(count, unit).format(ISO_DATE);
  const countDaysFromToday = value =>
    parseLocal(getLocalDate(value)).diff(parseLocal(getToday()), 'day');

  function formatShortDate(value) {
    const isThisYear = format(value, 'YYYY') === format(Date.now(), 'YYYY');
    return formatNamed(value, isThisYear ? 'shortDate' : 'date');
  }

  function formatDayHeading(value) {
    const dayCount = countDaysFromToday(value);
    if (dayCount === 0 || dayCount === -1) {
      return i18n.t(dayCount === 0 ? 'dates.today' : 'dates.yesterday');
    }
    return formatNamed(value, dayCount > -180 ? 'weekdayDate' : 'date');
  }

  return {
    format,
    formatDate: value => formatNamed(value, 'date'),
    formatShortDate,
    formatWeekdayDate: value => formatNamed(value, 'weekdayDate'),
    formatTime: value => formatNamed(value, 'time'),
    formatDateTime: value => formatNamed(value, 'dateTime'),
    formatDayHeading,
    getLocalDate,
    getToday,
    addToDate,
    countDaysFromToday,
    /** Returns the ISO timestamp of the last second of `date`. */
    getEndOfDay: date =>
      parseLocal(date)
        .add(1, 'day')
        .subtract(utcOffsetMinutes * 60 + 1, 'second')
        .toISOString(),
  };
}
