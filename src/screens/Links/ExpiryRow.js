import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingRow } from '../../components/SettingRow';
import { OptionSheet } from '../../components/Sheet';
import { useAdapters } from '../../hooks/useAdapters';
import { useDates } from '../../hooks/useDates';
import { getVisibleError } from '../Documents/documentForm';

const HOUR_MS = 60 * 60 * 1000;
const MAX_LIFETIME_YEARS = 10;
// Each of these expires at the end of the day that is this many days ahead.
const DAY_COUNTS = { today: 0, tomorrow: 1, week: 7, month: 30 };

/** Chooses `expiresAt` of a Formik `form`: a timestamp, or null for a link that never expires. */
export function ExpiryRow({ form }) {
  const { t } = useTranslation('links');
  const { DatePickerDialog } = useAdapters();
  const dates = useDates();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { expiresAt } = form.values;
  const today = dates.getToday();

  const setExpiry = timestamp => form.setFieldValue('expiresAt', timestamp);
  const getPresetDate = option => dates.addToDate(today, DAY_COUNTS[option]);
  const getPresetExpiry = option => dates.getEndOfDay(getPresetDate(option));
  const matchingPreset = Object.keys(DAY_COUNTS).find(
    option => Date.parse(getPresetExpiry(option)) === Date.parse(expiresAt),
  );

  function selectOption(option) {
    if (option === 'date') {
      setIsPickerOpen(true);
    } else if (option === 'hour') {
      setExpiry(new Date(Date.now() + HOUR_MS).toISOString());
    } else {
      setExpiry(option === 'never' ? null : getPresetExpiry(option));
    }
  }

  return (
    <>
      <SettingRow
        icon="clock-outline"
        title={t('expiry.title')}
        value={expiresAt ? dates.formatDateTime(expiresAt) : t('expiry.never')}
        error={getVisibleError(form, 'expiresAt')}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('expiry.title')}
        options={['never', 'hour', ...Object.keys(DAY_COUNTS), 'date'].map(
          option => ({ value: option, title: t(`expiry.${option}`) }),
        )}
        value={expiresAt ? (matchingPreset ?? 'date') : 'never'}
        onChange={selectOption}
      />
      {isPickerOpen && (
        <DatePickerDialog
          value={
            Date.parse(expiresAt) > Date.now()
              ? dates.getLocalDate(expiresAt)
              : today
          }
          minimumDate={today}
          maximumDate={dates.addToDate(today, MAX_LIFETIME_YEARS, 'year')}
          onSelect={date => {
            setIsPickerOpen(false);
            setExpiry(dates.getEndOfDay(date));
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
