import { CardRow } from '../../../components';
import { describeEntry } from '../utils/entryText';

/** The first row of an entry's card. A deleted draft has no record to open. */
export function EntryRow({ entry, formatters, onPress }) {
  const { icon, title, actionLabel, amount } = describeEntry(entry);
  const subtitle = `${actionLabel} · ${formatters.formatDayTime(entry.queuedAt)}`;
  const value =
    amount && formatters.formatMoney(amount, { shouldOmitZeroFraction: true });

  return (
    <CardRow
      icon={icon}
      title={title}
      subtitle={subtitle}
      value={value}
      accessibilityLabel={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={entry.method === 'DELETE' ? undefined : onPress}
    />
  );
}
