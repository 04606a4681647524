import { useNavigation } from '@react-navigation/native';
import { Card, CardRow, SectionHeader } from '../../../components';
import { useAttentionRecords } from '../hooks/useAttentionRecords';
import { AttentionCard } from './AttentionCard';

const PREVIEW_COUNT = 3;
const FULL_LIST_ROUTES = {
  admin: 'Approvals',
  superadmin: 'Approvals',
  factory: 'Production',
};

export function AttentionSection({ role }) {
  const navigation = useNavigation();
  const items = useAttentionRecords();

  return (
    <>
      <SectionHeader
        title="Needs your attention"
        actionLabel={items.length > 0 ? 'View all' : undefined}
        onAction={() =>
          navigation.navigate(FULL_LIST_ROUTES[role] ?? 'Attention')
        }
      />
      {items.slice(0, PREVIEW_COUNT).map(item => (
        <AttentionCard key={item.id} item={item} />
      ))}
      {items.length === 0 ? (
        <Card>
          <CardRow
            icon="checkmark-done-outline"
            tone="success"
            title="All caught up"
            subtitle="Anything that waits for you appears here."
          />
        </Card>
      ) : null}
    </>
  );
}
