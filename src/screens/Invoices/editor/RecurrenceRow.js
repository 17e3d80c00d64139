import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { ChipGroup } from '../../../components/Chip';
import { DateRow } from '../../../components/DateRow';
import { getVisibleError } from '../../../components/Documents/documentForm';
import { SettingRow } from '../../../components/SettingRow';
import { Sheet } from '../../../components/Sheet';
import { TextField, inputKinds } from '../../../components/TextField';
import { useDates } from '../../../hooks/useDates';
import { describeRecurrence, isTemplate } from '../../../utils/invoiceText';
import { parseAmount } from '../../../utils/money';
import { ComingDates } from './ComingDates';
import { MAX_DATE, MAX_RECURRENCE_COUNT, NO_RECURRENCE } from './invoiceForm';

const RECURRENCES = ['none', 'weekly', 'monthly', 'quarterly', 'yearly'];
const END_TYPES = ['count', 'date', 'never'];
const DEFAULT_COUNT = 12;

function getEndType(values) {
  if (values.recurrenceEnd) {
    return 'date';
  }
  return values.recurrenceCount || !isTemplate(values) ? 'count' : 'never';
}

function RecurrenceForm({ values, onApply }) {
  const { t } = useTranslation('invoices');
  const dates = useDates();
  const { issueDate, recurrenceEnd, recurrenceCount } = values;
  const [recurrence, setRecurrence] = useState(values.recurrence);
  const [endType, setEndType] = useState(getEndType(values));
  const [countText, setCountText] = useState(
    String(recurrenceCount ?? DEFAULT_COUNT),
  );
  const [endDate, setEndDate] = useState(
    recurrenceEnd && recurrenceEnd >= issueDate
      ? recurrenceEnd
      : dates.addToDate(issueDate, 1, 'year'),
  );

  const isRepeating = recurrence !== 'none';
  const count = parseAmount(countText, 0);
  const isValid =
    !isRepeating ||
    endType !== 'count' ||
    (count >= 1 && count <= MAX_RECURRENCE_COUNT);
  const series = {
    recurrence,
    recurrenceCount: endType === 'count' ? count : null,
    recurrenceEnd: endType === 'date' ? endDate : null,
  };
  const buildOptions = (names, prefix) =>
    names.map(value => ({ value, title: t(`${prefix}.${value}`) }));

  return (
    <>
      <ChipGroup
        options={buildOptions(RECURRENCES, 'recurrence')}
        value={recurrence}
        onChange={setRecurrence}
      />
      {isRepeating && (
        <>
          <SectionLabel>{t('repeat.ends')}</SectionLabel>
          <ChipGroup
            options={buildOptions(END_TYPES, 'repeat.endTypes')}
            value={endType}
            onChange={setEndType}
          />
          {endType === 'count' && (
            <TextField
              label={t('repeat.count')}
              {...inputKinds.integer}
              selectTextOnFocus
              value={countText}
              error={
                !isValid && t('errors.count', { limit: MAX_RECURRENCE_COUNT })
              }
              onChangeText={setCountText}
            />
          )}
          {endType === 'date' && (
            <RowGroup>
              <DateRow
                icon="calendar-end-outline"
                title={t('repeat.endDate')}
                date={endDate}
                minimumDate={issueDate}
                maximumDate={MAX_DATE}
                onChange={setEndDate}
              />
            </RowGroup>
          )}
          {isValid && <ComingDates schedule={{ issueDate, ...series }} />}
        </>
      )}
      <Button
        title={t('actions.apply')}
        disabled={!isValid}
        onPress={() => onApply(isRepeating ? series : NO_RECURRENCE)}
      />
    </>
  );
}

/** Edits the recurrence and its end, in a Formik `form` with InvoiceValues. */
export function RecurrenceRow({ form }) {
  const { t } = useTranslation('invoices');
  const dates = useDates();
  const [isOpen, setIsOpen] = useState(false);
  const { values } = form;
  return (
    <>
      <SettingRow
        icon="autorenew"
        title={t('repeat.title')}
        hint={isTemplate(values) && describeRecurrence(values, dates)}
        value={!isTemplate(values) && t('recurrence.none')}
        error={getVisibleError(form, 'recurrenceEnd')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('repeat.title')}
      >
        <RecurrenceForm
          values={values}
          onApply={series => {
            setIsOpen(false);
            form.setValues({ ...values, ...series });
          }}
        />
      </Sheet>
    </>
  );
}
