import { useTranslation } from 'react-i18next';

import { DateOptionsRow, OTHER_DATE } from '../../../components/DateRow';
import { getVisibleError } from '../../../components/Documents/documentForm';
import { useDates } from '../../../hooks/useDates';
import { isTemplate } from '../../../utils/invoiceText';
import {
  MAX_DATE,
  MIN_DATE,
  changeIssueDate,
  countTermDays,
} from './invoiceForm';

const TERM_DAY_COUNTS = [0, 1, 7, 14, 30, 60];

/** A row that offers `presets`, each `{date, title}`, and the platform's picker for other dates. */
function PresetDateRow({ date, presets, minimumDate, onChange, ...rowProps }) {
  const { t } = useTranslation('invoices');
  const dates = useDates();
  const isPreset = presets.some(preset => preset.date === date);
  const options = [
    ...presets.map(preset => ({
      value: preset.date,
      title: preset.title,
      hint: dates.formatWeekdayDate(preset.date),
    })),
    {
      value: OTHER_DATE,
      title: t('dates.other'),
      hint: isPreset ? undefined : dates.formatDate(date),
    },
  ];

  return (
    <DateOptionsRow
      {...rowProps}
      value={dates.formatDate(date)}
      options={options}
      selectedOption={isPreset ? date : OTHER_DATE}
      onSelectOption={onChange}
      pickerProps={{
        value: date,
        minimumDate,
        maximumDate: MAX_DATE,
        onSelect: onChange,
      }}
    />
  );
}

export function IssueDateRow({ form }) {
  const { t } = useTranslation('invoices');
  const dates = useDates();
  const today = dates.getToday();
  const firstOfMonth = dates.format(today, 'YYYY-MM-[01]');
  return (
    <PresetDateRow
      icon="calendar-outline"
      title={t(isTemplate(form.values) ? 'dates.firstIssue' : 'dates.issue')}
      date={form.values.issueDate}
      error={getVisibleError(form, 'issueDate')}
      minimumDate={MIN_DATE}
      presets={[
        { date: today, title: t('dates.today') },
        {
          date: dates.addToDate(firstOfMonth, 1, 'month'),
          title: t('dates.nextMonth'),
        },
      ]}
      onChange={date =>
        form.setValues(changeIssueDate(form.values, date, dates))
      }
    />
  );
}

export function DueDateRow({ form }) {
  const { t } = useTranslation('invoices');
  const dates = useDates();
  const { issueDate, dueDate } = form.values;
  const describeTerm = count =>
    count === 0 ? t('dates.onReceipt') : t('dates.term', { count });
  return (
    <PresetDateRow
      icon="calendar-clock-outline"
      title={t('dates.due')}
      hint={describeTerm(countTermDays(form.values, dates))}
      date={dueDate}
      error={getVisibleError(form, 'dueDate')}
      minimumDate={issueDate}
      presets={TERM_DAY_COUNTS.map(dayCount => ({
        date: dates.addToDate(issueDate, dayCount),
        title: describeTerm(dayCount),
      }))}
      onChange={date => form.setFieldValue('dueDate', date)}
    />
  );
}
