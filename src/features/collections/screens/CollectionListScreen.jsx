import { usePermissions } from '../../../hooks/usePermissions';
import { useSession } from '../../../hooks/useSession';
import { RecordList } from '../../records/components/RecordList';
import { CollectionCard } from '../components/CollectionCard';

const EMPTY_MESSAGES = {
  rep: 'Payments you collect from your dealers will appear here.',
  dealer: 'Your payments will appear here, each with its status.',
};

export function CollectionListScreen({ route }) {
  const { user } = useSession();
  const { canCreateCollection } = usePermissions();

  return (
    <RecordList
      entityType="collection"
      searchPlaceholder={
        user.role === 'dealer' ? 'Number or reference' : 'Dealer or reference'
      }
      emptyMessage={
        EMPTY_MESSAGES[user.role] ??
        'Payments recorded by your reps and dealers will appear here.'
      }
      canCreate={canCreateCollection}
      renderRecord={collection => (
        <CollectionCard
          collection={collection}
          filters={route.params?.filters}
        />
      )}
    />
  );
}
