import {
  AppText,
  Card,
  CardFooter,
  CardRow,
  IconLabel,
  Tag,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useVehicles } from '../../../hooks/useMasterData';
import { MasterDataList } from '../../masterData/components/MasterDataList';
import { useMasterDataFilter } from '../../masterData/hooks/useMasterDataFilter';
import { filterByActivity } from '../../masterData/utils/filterByActivity';

export function VehicleListScreen({ navigation }) {
  const filter = useMasterDataFilter();
  const { q, active } = filter.params;
  const vehicles = useVehicles({ q, shouldIncludeInactive: true });
  return (
    <MasterDataList
      type="vehicle"
      list={filterByActivity(vehicles, active)}
      filter={filter}
      searchPlaceholder="Search vehicles"
      emptyMessage="Add a vehicle and assign it to a representative to track its maintenance."
      renderItem={vehicle => (
        <VehicleCard
          vehicle={vehicle}
          onPress={() =>
            navigation.navigate('VehicleDetail', { id: vehicle.id })
          }
        />
      )}
    />
  );
}

function VehicleCard({ vehicle, onPress }) {
  const { formatQuantity } = useFormatters();
  const reading = `${formatQuantity(vehicle.lastOdometerKm)} km`;
  const driver = vehicle.assignedUserName ?? 'Not assigned';
  const statusText = vehicle.active ? null : 'Deactivated';
  return (
    <Card
      accessibilityLabel={[
        vehicle.registration,
        vehicle.model,
        reading,
        driver,
        statusText,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    >
      <CardRow
        icon="car-outline"
        tone={vehicle.active ? 'brand' : 'neutral'}
        title={vehicle.registration}
        subtitle={vehicle.model}
        hasChevron
      />
      <CardFooter
        left={
          <IconLabel icon="person-outline" variant="caption" text={driver} />
        }
        right={
          statusText ? (
            <Tag label={statusText} icon="ban-outline" tone="neutral" />
          ) : (
            <AppText variant="label">{reading}</AppText>
          )
        }
      />
    </Card>
  );
}
