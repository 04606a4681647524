import { Sheet } from './Sheet';
import { ThemedCalendar } from './ThemedCalendar';

/** Dates are calendar dates (YYYY-MM-DD). */
export function DateSheet({
  value,
  today,
  minDate,
  maxDate,
  onSelect,
  ...sheetProps
}) {
  function selectDate(date) {
    sheetProps.onClose();
    onSelect(date);
  }

  return (
    <Sheet {...sheetProps}>
      <ThemedCalendar
        from={value || undefined}
        today={today}
        minDate={minDate}
        maxDate={maxDate}
        onDatePress={selectDate}
      />
    </Sheet>
  );
}
