import { useNavigation } from '@react-navigation/native';
import { CardRow } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';

/**
 * A user's vehicle, which opens its maintenance history, or a note that they have none.
 *
 * @param {{vehicle: import('../../../api/schema').components['schemas']['Vehicle']}} props
 */
export function VehicleRow({ vehicle }) {
  const navigation = useNavigation();
  const { formatQuantity } = useFormatters();
  if (!vehicle) {
    return (
      <CardRow
        icon="car-outline"
        tone="neutral"
        title="No vehicle assigned"
        subtitle="Needed to claim vehicle maintenance"
      />
    );
  }

  const subtitle = `${vehicle.model} · ${formatQuantity(vehicle.lastOdometerKm)}\u00A0km`;
  return (
    <CardRow
      icon="car-outline"
      title={vehicle.registration}
      subtitle={subtitle}
      accessibilityLabel={`${vehicle.registration}, ${subtitle}`}
      hasChevron
      onPress={() => navigation.navigate('VehicleDetail', { id: vehicle.id })}
    />
  );
}
