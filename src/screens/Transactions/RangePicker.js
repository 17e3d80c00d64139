import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { DateRow } from '../../components/DateRow';
import { Sheet } from '../../components/Sheet';
import { useDates } from '../../hooks/useDates';
import { RANGE_PRESETS, resolveRange } from './filters';

export function formatDateSpan({ from, to }, { formatShortDate }) {
  return from === to
    ? formatShortDate(from)
    : `${formatShortDate(from)} – ${formatShortDate(to)}`;
}

function CustomDates({ range, onChange }) {
  const { t } = useTranslation('transactions');
  const { getToday } = useDates();

  /** A date beyond the other bound moves that bound too. */
  function changeBound(bound, date) {
    const { from, to } = { ...range, [bound]: date };
    onChange(
      from <= to ? { ...range, from, to } : { ...range, from: date, to: date },
    );
  }

  return (
    <RowGroup>
      {['from', 'to'].map(bound => (
        <DateRow
          key={bound}
          icon="calendar-blank-outline"
          title={t(`filters.${bound}`)}
          date={range[bound]}
          minimumDate="2000-01-01"
          maximumDate={getToday()}
          onChange={date => changeBound(bound, date)}
        />
      ))}
    </RowGroup>
  );
}

/** The presets, and two date rows for `custom`. */
export function RangeFields({ range, onChange }) {
  const { t } = useTranslation('transactions');
  const dates = useDates();

  function selectPreset(preset) {
    const today = dates.getToday();
    const { from = today, to = today } = resolveRange(range, dates);
    onChange(preset === 'custom' ? { preset, from, to } : { preset });
  }

  return (
    <>
      <ChipGroup
        options={RANGE_PRESETS.map(value => ({
          value,
          title: t(`ranges.${value}`),
        }))}
        value={range.preset}
        onChange={selectPreset}
      />
      {range.preset === 'custom' && (
        <CustomDates range={range} onChange={onChange} />
      )}
    </>
  );
}

/** The chip of a dark header that names `range`. */
export function RangeChip({ range, onPress }) {
  const { t } = useTranslation('transactions');
  const dates = useDates();
  const title =
    range.preset === 'custom'
      ? formatDateSpan(range, dates)
      : t(`ranges.${range.preset}`);
  return (
    <Chip
      isOnDark
      isSelected
      hasMenu
      title={title}
      label={t('filters.changeRange', { range: title })}
      onPress={onPress}
    />
  );
}

export function RangeSheet({ range, onChange, isOpen, onClose }) {
  const { t } = useTranslation('transactions');

  function handleChange(nextRange) {
    onChange(nextRange);
    if (nextRange.preset !== 'custom') {
      onClose();
    }
  }

  return (
    <Sheet title={t('filters.dates')} isOpen={isOpen} onClose={onClose}>
      <RangeFields range={range} onChange={handleChange} />
      {range.preset === 'custom' && (
        <Button title={t('actions.done')} onPress={onClose} />
      )}
    </Sheet>
  );
}
