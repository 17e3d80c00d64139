import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingRow } from '../../../components/SettingRow';
import { OptionSheet } from '../../../components/Sheet';
import { useAdapters } from '../../../hooks/useAdapters';
import { useDates } from '../../../hooks/useDates';
import { getVisibleError } from '../../Documents/documentForm';
import { isTemplate } from '../invoiceText';
import {
  MAX_DATE,
  MIN_DATE,
  changeIssueDate,
  countTermDays,
} from './invoiceForm';

const TERM_DAY_COUNTS = [0, 1, 7, 14, 30, 60];
const OTHER_DATE = 'other';

/** A row that offers `presets`, each `{date, title}`, and the platform's picker for other dates. */
function DateRow({ date, presets, minimumDate, onChange, ...rowProps }) {
  const { t } = useTranslation('invoices');
  const { DatePickerDialog } = useAdapters();
  const dates = useDates();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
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
    <>
      <SettingRow
        value={dates.formatDate(date)}
        onPress={() => setIsSheetOpen(true)}
        {...rowProps}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={rowProps.title}
        options={options}
        value={isPreset ? date : OTHER_DATE}
        onChange={value =>
          value === OTHER_DATE ? setIsPickerOpen(true) : onChange(value)
        }
      />
      {isPickerOpen && (
        <DatePickerDialog
          value={date}
          minimumDate={minimumDate}
          maximumDate={MAX_DATE}
          onSelect={value => {
            setIsPickerOpen(false);
            onChange(value);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function IssueDateRow({ form }) {
  const { t } = useTranslation('invoices');
  const dates = useDates();
  const today = dates.getToday();
  const firstOfMonth = dates.format(today, 'YYYY-MM-[01]');
  return (
    <DateRow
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
    <DateRow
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
