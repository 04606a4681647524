import { useNavigation } from '@react-navigation/native';

import { CardRow, useIsCompact } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { RECORD_TYPES } from '../../records/utils/recordTypes';
import { describeEntry } from '../utils/statementText';

const ENTRY_ICONS = {
  order: { icon: 'receipt-outline', tone: 'brand' },
  collection: { icon: 'wallet-outline', tone: 'success' },
  adjustment: { icon: 'swap-vertical-outline', tone: 'warning' },
};

/** @param {{entry: import('../../../api/schema').components['schemas']['StatementEntry']}} props */
export function StatementRow({ entry }) {
  const navigation = useNavigation();
  const { formatDay, formatTrimmedMoney } = useFormatters();
  const isCompact = useIsCompact();
  const detailRoute = RECORD_TYPES[entry.type]?.detailRoute;

  const title = describeEntry(entry);
  const unbreakableDay = formatDay(entry.date).replaceAll(' ', '\u00a0');
  const subtitle = `${entry.number ?? entry.reason} · ${unbreakableDay}`;
  const [amountText, balanceText] = [entry.amount, entry.balance].map(amount =>
    formatTrimmedMoney(amount).replace('-', '−'),
  );

  return (
    <CardRow
      {...ENTRY_ICONS[entry.type]}
      title={title}
      subtitle={subtitle}
      value={amountText}
      valueCaption={isCompact ? `Balance ${balanceText}` : balanceText}
      accessibilityLabel={`${title}, ${subtitle}, ${amountText}, balance ${balanceText}`}
      onPress={
        detailRoute &&
        (() => navigation.navigate(detailRoute, { id: entry.id }))
      }
    />
  );
}
