import { Card, EmptyState, PagedList, Screen } from '../../../components';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { getPagedListProps } from '../../records/utils/pagedListProps';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { GroupRow } from '../components/GroupRow';
import { ListTotal } from '../components/ListTotal';
import { useDrillDown } from '../hooks/useDrillDown';
import { getReportPath } from '../hooks/useReport';

/** Every group of one breakdown. Reads the route params `entityType`, `groupBy`, `filters`, `title` and `subtitle`. */
export function ReportGroupsScreen({ route }) {
  const { entityType, groupBy, filters, title, subtitle } = route.params;
  const { openGroup } = useDrillDown(entityType);
  const groups = usePagedQuery(
    getReportPath(entityType),
    { ...filters, groupBy },
    { entityTypes: [entityType] },
  );

  return (
    <Screen title={title} subtitle={subtitle} banner={<SyncBanner />}>
      <PagedList
        {...getPagedListProps(groups)}
        items={groups.items}
        keyExtractor={group => group.key}
        header={<ListTotal entityType={entityType} filters={filters} />}
        renderItem={({ item }) => (
          <Card>
            <GroupRow
              entityType={entityType}
              groupBy={groupBy}
              group={item}
              maxAmount={groups.items[0].amount}
              totalAmount={groups.data.amount}
              onPress={group => openGroup(groupBy, group, filters)}
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon="bar-chart-outline"
            title="Nothing to show"
            message="Go back and choose another period."
          />
        }
      />
    </Screen>
  );
}
