import { CardList, CardRow, DetailRow, Tag } from '../../../components';

/**
 * A dealer user's shop and permissions.
 *
 * @param {{user: import('../../../api/schema').components['schemas']['User']}} props
 */
export function DealerAccessCard({ user }) {
  return (
    <CardList>
      <CardRow
        icon="storefront-outline"
        title={user.dealerName}
        subtitle="Dealer account"
      />
      <DetailRow
        label="Placing orders"
        value={<PermissionTag isAllowed={user.canOrder} />}
      />
      <DetailRow
        label="Recording payments"
        value={<PermissionTag isAllowed={user.canCollect} />}
      />
    </CardList>
  );
}

function PermissionTag({ isAllowed }) {
  return isAllowed ? (
    <Tag label="Allowed" icon="checkmark" tone="success" />
  ) : (
    <Tag label="Not allowed" icon="close" tone="neutral" />
  );
}
