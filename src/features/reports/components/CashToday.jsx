import { useNavigation } from '@react-navigation/native';

import { Card, CardRow } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePermissions } from '../../../hooks/usePermissions';
import { useSession } from '../../../hooks/useSession';
import { useDrillDown } from '../hooks/useDrillDown';
import { useReport } from '../hooks/useReport';
import { useRecordCountFormatter } from '../hooks/useRecordCountFormatter';

const TITLE = 'Cash collected today';

/** The cash to be handed in, confirmed or not: a rep's own, or every rep's for an admin. */
export function CashToday() {
  const navigation = useNavigation();
  const { user } = useSession();
  const { isAdmin } = usePermissions();
  const { getToday, formatDate, formatTrimmedMoney } = useFormatters();
  const formatRecordCount = useRecordCountFormatter('collection');
  const { openList } = useDrillDown('collection');
  const today = getToday();
  const filters = {
    status: ['pending', 'confirmed'],
    mode: 'cash',
    from: today,
    to: today,
    createdBy: isAdmin ? undefined : user.id,
  };
  const { data } = useReport('collection', filters);
  if (!data) {
    return null;
  }

  function openDetails() {
    if (isAdmin) {
      navigation.navigate('ReportGroups', {
        entityType: 'collection',
        groupBy: 'rep',
        filters,
        title: TITLE,
        subtitle: `${formatDate(today)} · Pending and confirmed`,
      });
    } else {
      openList(TITLE, filters);
    }
  }

  const hasCash = data.count > 0;
  return (
    <Card onPress={hasCash ? openDetails : undefined}>
      <CardRow
        icon="cash-outline"
        tone="success"
        title="Cash today"
        subtitle={
          hasCash
            ? `${formatRecordCount(data.count)}, confirmed or not`
            : 'None collected so far'
        }
        value={formatTrimmedMoney(data.amount)}
        hasChevron={hasCash}
      />
    </Card>
  );
}
