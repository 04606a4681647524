import { useNavigation } from '@react-navigation/native';

import { SectionHeader } from '../../../components';
import { useDrillDown } from '../hooks/useDrillDown';
import { useReport } from '../hooks/useReport';
import { GROUPINGS } from '../utils/reportTypes';
import { GroupBars } from './GroupBars';
import { SectionBody } from './SectionBody';

const TOP_GROUP_COUNT = 5;

/** The largest groups among the records that match `filters`. `subtitle` describes those records. */
export function GroupSection({
  entityType,
  groupBy,
  filters,
  title = GROUPINGS[groupBy].title,
  subtitle,
}) {
  const navigation = useNavigation();
  const { openGroup } = useDrillDown(entityType);
  const query = useReport(entityType, {
    ...filters,
    groupBy,
    limit: TOP_GROUP_COUNT,
  });

  function openAllGroups() {
    const params = { entityType, groupBy, filters, title, subtitle };
    navigation.navigate('ReportGroups', params);
  }

  return (
    <>
      <SectionHeader
        title={title}
        actionLabel={query.data?.nextCursor ? 'View all' : undefined}
        onAction={openAllGroups}
      />
      <SectionBody query={query}>
        {report => (
          <GroupBars
            entityType={entityType}
            groupBy={groupBy}
            report={report}
            onPress={group => openGroup(groupBy, group, filters)}
          />
        )}
      </SectionBody>
    </>
  );
}
