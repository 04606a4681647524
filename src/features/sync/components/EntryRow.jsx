import { CardRow } from '../../../components';
import { createFormatters } from '../../../hooks/useFormatters';
import { describeEntry } from '../utils/entryText';

/**
 * The first row of an entry's card. `user` is its owner, who may be signed out. A deleted draft has no record to open.
 *
 * @param {object} props
 * @param {import('../../../store/queue/entries').QueueEntry} props.entry
 */
export function EntryRow({ entry, user, onPress }) {
  const formatters = createFormatters(user.company);
  const { icon, title, actionLabel, amount } = describeEntry(entry, user.role);
  const subtitle = `${actionLabel} · ${formatters.formatDayTime(entry.queuedAt)}`;
  const value = amount && formatters.formatTrimmedMoney(amount);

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
