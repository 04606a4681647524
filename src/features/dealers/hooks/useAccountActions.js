import { useNavigation } from '@react-navigation/native';

import { usePermissions } from '../../../hooks/usePermissions';
import { useRecordType } from '../../records/hooks/useRecordType';

/**
 * Returns the `{label, onPress}` of what the user may start for `dealer`, the main one last.
 *
 * @param {import('../../../api/schema').components['schemas']['Dealer']} dealer
 */
export function useAccountActions(dealer) {
  const navigation = useNavigation();
  const { isAdmin, canCreateCollection, canCreateOrder } = usePermissions();
  const { noun: collectionNoun } = useRecordType('collection');

  const actions = [
    { label: 'Add adjustment', route: 'AdjustmentForm', isAllowed: isAdmin },
    {
      label: `Add ${collectionNoun}`,
      route: 'CollectionForm',
      isAllowed: canCreateCollection && dealer.active,
    },
    {
      label: 'New order',
      route: 'OrderForm',
      isAllowed: canCreateOrder && dealer.active,
    },
  ];
  return actions
    .filter(action => action.isAllowed)
    .map(({ label, route }) => ({
      label,
      onPress: () => navigation.navigate(route, { dealerId: dealer.id }),
    }));
}
