import { useState } from 'react';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Sheet } from './Sheet';
import { ThemedCalendar } from './ThemedCalendar';

/** The first tap selects one day, a second extends it to a range, and a third starts again. */
function extendRange({ from, to }, date) {
  if (!from || from !== to) {
    return { from: date, to: date };
  }
  return date < from ? { from: date, to } : { from, to: date };
}

export function DateRangeCalendar({ range, onChange, today, maxDate }) {
  return (
    <ThemedCalendar
      from={range.from ?? undefined}
      to={range.to ?? undefined}
      today={today}
      maxDate={maxDate}
      onDatePress={date => onChange(extendRange(range, date))}
    />
  );
}

export function DateRangeSheet({
  isOpen,
  onClose,
  title = 'Choose dates',
  range,
  today,
  maxDate,
  onApply,
}) {
  const [editedRange, setEditedRange] = useState(null);
  const shownRange = editedRange ?? range;

  function closeSheet() {
    setEditedRange(null);
    onClose();
  }

  function applyRange() {
    onApply(shownRange);
    closeSheet();
  }

  const footer = (
    <ButtonRow>
      <Button label="Cancel" variant="secondary" onPress={closeSheet} />
      <Button
        label="Apply"
        isDisabled={!shownRange.from}
        onPress={applyRange}
      />
    </ButtonRow>
  );

  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} title={title} footer={footer}>
      <AppText color="textSecondary">Tap the first day, then the last.</AppText>
      <DateRangeCalendar
        range={shownRange}
        onChange={setEditedRange}
        today={today}
        maxDate={maxDate}
      />
    </Sheet>
  );
}
