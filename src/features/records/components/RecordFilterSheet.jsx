import { useState } from 'react';

import {
  Button,
  ButtonRow,
  ChipGroup,
  DateRangeCalendar,
  Field,
  Sheet,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { NO_FILTERS } from '../hooks/useListFilters';
import { describeDateRange } from '../utils/describeDateRange';

/** Edits a copy of the status and date filters, which apply on "Show results". */
export function RecordFilterSheet({
  isOpen,
  onClose,
  statusOptions,
  filters,
  onApply,
}) {
  const { formatDay, getToday } = useFormatters();
  const [changes, setChanges] = useState({});
  const { status, from, to } = { ...filters, ...changes };
  const today = getToday();
  const dateText = describeDateRange({ from, to }, formatDay);

  function closeSheet() {
    setChanges({});
    onClose();
  }

  function applyFilters(nextFilters) {
    onApply(nextFilters);
    closeSheet();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title="Filters"
      footer={
        <ButtonRow>
          <Button
            label="Reset"
            variant="secondary"
            onPress={() => applyFilters(NO_FILTERS)}
          />
          <Button
            label="Show results"
            onPress={() => applyFilters({ status, from, to: to ?? from })}
          />
        </ButtonRow>
      }
    >
      <Field label="Status">
        <ChipGroup
          accessibilityLabel="Status"
          options={statusOptions}
          value={status}
          onChange={nextStatus =>
            setChanges({ ...changes, status: nextStatus })
          }
        />
      </Field>
      <Field label={`Dates: ${dateText || 'tap the first and last day'}`}>
        <DateRangeCalendar
          range={{ from, to }}
          today={today}
          maxDate={today}
          onChange={range =>
            setChanges({ ...changes, from: range.from, to: range.to })
          }
        />
      </Field>
    </Sheet>
  );
}
