import { useTranslation } from 'react-i18next';

import { DateOptionsRow, OTHER_DATE } from '../../components/DateRow';
import { getVisibleError } from '../../components/Documents/documentForm';
import { useDates } from '../../hooks/useDates';

const HOUR_MS = 60 * 60 * 1000;
const MAX_LIFETIME_YEARS = 10;
// Each of these expires at the end of the day that is this many days ahead.
const DAY_COUNTS = { today: 0, tomorrow: 1, week: 7, month: 30 };
const PRESETS = ['never', 'hour', ...Object.keys(DAY_COUNTS)];

/** Chooses `expiresAt` of a Formik `form`: a timestamp, or null for a link that never expires. */
export function ExpiryRow({ form }) {
  const { t } = useTranslation('links');
  const dates = useDates();
  const { expiresAt } = form.values;
  const today = dates.getToday();

  const setExpiry = timestamp => form.setFieldValue('expiresAt', timestamp);
  const getPresetDate = option => dates.addToDate(today, DAY_COUNTS[option]);
  const getPresetExpiry = option => dates.getEndOfDay(getPresetDate(option));
  const matchingPreset = Object.keys(DAY_COUNTS).find(
    option => Date.parse(getPresetExpiry(option)) === Date.parse(expiresAt),
  );

  function selectOption(option) {
    if (option === 'hour') {
      setExpiry(new Date(Date.now() + HOUR_MS).toISOString());
    } else {
      setExpiry(option === 'never' ? null : getPresetExpiry(option));
    }
  }

  return (
    <DateOptionsRow
      icon="clock-outline"
      title={t('expiry.title')}
      value={expiresAt ? dates.formatDateTime(expiresAt) : t('expiry.never')}
      error={getVisibleError(form, 'expiresAt')}
      options={[
        ...PRESETS.map(value => ({ value, title: t(`expiry.${value}`) })),
        { value: OTHER_DATE, title: t('expiry.date') },
      ]}
      selectedOption={expiresAt ? (matchingPreset ?? OTHER_DATE) : 'never'}
      onSelectOption={selectOption}
      pickerProps={{
        value:
          Date.parse(expiresAt) > Date.now()
            ? dates.getLocalDate(expiresAt)
            : today,
        minimumDate: today,
        maximumDate: dates.addToDate(today, MAX_LIFETIME_YEARS, 'year'),
        onSelect: date => setExpiry(dates.getEndOfDay(date)),
      }}
    />
  );
}
