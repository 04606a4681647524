import { useNavigation } from '@react-navigation/native';
import { CardList, CardRow } from '../../../components';
import { useDealers, useVehicle } from '../../../hooks/useMasterData';
import { VehicleRow } from '../../vehicles/components/VehicleRow';

const PREVIEW_DEALER_COUNT = 2;

function describeDealers(dealers) {
  const names = dealers
    .slice(0, PREVIEW_DEALER_COUNT)
    .map(dealer => dealer.name)
    .join(', ');
  const otherCount = dealers.length - PREVIEW_DEALER_COUNT;
  return otherCount > 0 ? `${names} and ${otherCount} more` : names;
}

/**
 * A representative's dealers and vehicle.
 *
 * @param {{rep: import('../../../api/schema').components['schemas']['User']}} props
 */
export function RepAssignments({ rep }) {
  const navigation = useNavigation();
  const dealers = useDealers().items.filter(dealer => dealer.repId === rep.id);
  const vehicle = useVehicle(rep.vehicleId);

  return (
    <CardList>
      <CardRow
        icon="storefront-outline"
        title={`Dealers (${dealers.length})`}
        subtitle={
          describeDealers(dealers) || 'Choose the dealers they look after'
        }
        hasChevron
        onPress={() =>
          navigation.navigate('RepDealers', { id: rep.id, name: rep.name })
        }
      />
      <VehicleRow vehicle={vehicle} />
    </CardList>
  );
}
