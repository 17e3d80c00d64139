import { useState } from 'react';

import { useAdapters } from '../hooks/useAdapters';
import { useDates } from '../hooks/useDates';
import { SettingRow } from './SettingRow';
import { OptionSheet } from './Sheet';

/** The `value` of the option in a DateOptionsRow that opens the platform's picker. */
export const OTHER_DATE = 'otherDate';

function useDatePicker({ onSelect, ...pickerProps }) {
  const { DatePickerDialog } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const picker = isOpen && (
    <DatePickerDialog
      {...pickerProps}
      onSelect={date => {
        setIsOpen(false);
        onSelect(date);
      }}
      onCancel={() => setIsOpen(false)}
    />
  );
  return { picker, openPicker: () => setIsOpen(true) };
}

/** A SettingRow that opens the platform's picker. Dates are "YYYY-MM-DD". */
export function DateRow({
  date,
  minimumDate,
  maximumDate,
  onChange,
  ...rowProps
}) {
  const { formatDate } = useDates();
  const { picker, openPicker } = useDatePicker({
    value: date,
    minimumDate,
    maximumDate,
    onSelect: onChange,
  });
  return (
    <>
      <SettingRow {...rowProps} value={formatDate(date)} onPress={openPicker} />
      {picker}
    </>
  );
}

/**
 * A SettingRow that opens a sheet of `options`. OTHER_DATE opens the platform's picker with
 * `pickerProps` (`value`, `minimumDate`, `maximumDate`, `onSelect`); the rest call `onSelectOption`.
 */
export function DateOptionsRow({
  options,
  selectedOption,
  onSelectOption,
  pickerProps,
  ...rowProps
}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { picker, openPicker } = useDatePicker(pickerProps);
  return (
    <>
      <SettingRow {...rowProps} onPress={() => setIsSheetOpen(true)} />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={rowProps.title}
        options={options}
        value={selectedOption}
        onChange={option =>
          option === OTHER_DATE ? openPicker() : onSelectOption(option)
        }
      />
      {picker}
    </>
  );
}
