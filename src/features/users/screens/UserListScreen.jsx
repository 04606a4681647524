import {
  Avatar,
  Card,
  CardFooter,
  CardRow,
  SkeletonList,
  Tag,
  useIsCompact,
} from '../../../components';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { sizes } from '../../../theme';
import { getRoleLabel } from '../../../utils/roles';
import { MasterDataList } from '../../masterData/components/MasterDataList';
import { useMasterDataFilter } from '../../masterData/hooks/useMasterDataFilter';
import { getUserTag } from '../utils/userRules';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All', params: {} },
  { value: 'rep', label: 'Representatives', params: { role: 'rep' } },
  { value: 'dealer', label: 'Dealers', params: { role: 'dealer' } },
  { value: 'factory', label: 'Factory', params: { role: 'factory' } },
  { value: 'admin', label: 'Admins', params: { role: 'admin' } },
  { value: 'superadmin', label: 'Superadmins', params: { role: 'superadmin' } },
  { value: 'disabled', label: 'Disabled', params: { active: false } },
];

export function UserListScreen({ navigation }) {
  const filter = useMasterDataFilter(FILTER_OPTIONS);
  const users = usePagedQuery('/users', filter.params);
  return (
    <MasterDataList
      type="user"
      list={users}
      filter={filter}
      skeleton={<SkeletonList hasFooter={false} />}
      searchPlaceholder="Name or email"
      emptyMessage="Invite your representatives, factory manager and dealers."
      renderItem={user => (
        <UserCard
          user={user}
          onPress={() => navigation.navigate('UserDetail', { id: user.id })}
        />
      )}
    />
  );
}

function UserCard({ user, onPress }) {
  const isCompact = useIsCompact();
  const tag = getUserTag(user);
  const subtitle = [getRoleLabel(user.role), user.dealerName]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card
      accessibilityLabel={[user.name, subtitle, tag?.label]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    >
      <CardRow
        leading={
          !isCompact && <Avatar name={user.name} size={sizes.iconSquare} />
        }
        title={user.name}
        subtitle={subtitle}
        hasChevron
      />
      {tag && <CardFooter text={user.email} right={<Tag {...tag} />} />}
    </Card>
  );
}
