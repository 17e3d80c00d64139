import { useEffect, useRef, useState } from 'react';

const DIALOG_STYLE = { border: 0, borderRadius: 16, padding: 24 };

/** The browser's date input in place of the platform's picker. */
export function DatePickerDialog({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onCancel,
}) {
  const dialogRef = useRef(null);
  const [date, setDate] = useState(value);
  useEffect(() => dialogRef.current.showModal(), []);

  return (
    <dialog ref={dialogRef} onCancel={onCancel} style={DIALOG_STYLE}>
      <form method="dialog" onSubmit={() => onSelect(date)}>
        <input
          aria-label="Date picker"
          type="date"
          required
          min={minimumDate}
          max={maximumDate}
          value={date}
          onChange={event => setDate(event.target.value)}
        />{' '}
        <button type="submit">OK</button>
      </form>
    </dialog>
  );
}
