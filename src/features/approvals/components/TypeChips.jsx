import { ChipGroup } from '../../../components';
import { PinnedBar } from '../../records/components/PinnedBar';
import { RECORD_TYPES } from '../../records/utils/recordTypes';

const TYPE_LABELS = [
  ['all', 'All'],
  ...Object.entries(RECORD_TYPES).map(([entityType, { pluralLabel }]) => [
    entityType,
    pluralLabel,
  ]),
];

/** The inbox's filter. An undefined `entityType` means all types. */
export function TypeChips({ counts, entityType, onChange }) {
  return (
    <PinnedBar>
      <ChipGroup
        isScrollable
        accessibilityLabel="Type"
        options={TYPE_LABELS.map(([value, label]) => ({
          value,
          label: `${label} ${counts[value] ?? ''}`.trim(),
        }))}
        value={entityType ?? 'all'}
        onChange={value => onChange(value === 'all' ? undefined : value)}
      />
    </PinnedBar>
  );
}
