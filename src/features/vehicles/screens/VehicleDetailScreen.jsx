import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  EmptyState,
  IconButton,
  NotFoundState,
  PagedList,
  Screen,
  SectionHeader,
} from '../../../components';
import { useVehicle } from '../../../hooks/useMasterData';
import { usePermissions } from '../../../hooks/usePermissions';
import { useRecordList } from '../../../hooks/useRecordList';
import { useSession } from '../../../hooks/useSession';
import { spacing } from '../../../theme';
import { getPagedListProps } from '../../records/utils/pagedListProps';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { MaintenanceCard } from '../components/MaintenanceCard';
import { VehicleSummary } from '../components/VehicleSummary';
import { buildMaintenanceHistory } from '../utils/maintenanceHistory';

/** An admin opens any vehicle, and a representative their own. */
export function VehicleDetailScreen({ route }) {
  const { id } = route.params;
  const { user } = useSession();
  const vehicle =
    useVehicle(id) ?? (user.vehicle?.id === id ? user.vehicle : null);

  if (!vehicle) {
    return (
      <Screen title="Vehicle">
        <NotFoundState icon="car-outline" label="Vehicle" />
      </Screen>
    );
  }
  return <VehicleDetail vehicle={vehicle} />;
}

function VehicleDetail({ vehicle }) {
  const navigation = useNavigation();
  const { isAdmin } = usePermissions();
  const expenses = useRecordList('expense', {
    vehicleId: vehicle.id,
    status: ['submitted', 'approved'],
  });

  const header = (
    <View style={styles.header}>
      {vehicle.active ? null : (
        <Banner icon="ban-outline" message="This vehicle is deactivated." />
      )}
      <VehicleSummary vehicle={vehicle} />
      <SectionHeader
        title={isAdmin ? 'Maintenance history' : 'Your maintenance claims'}
      />
    </View>
  );

  return (
    <Screen
      title={vehicle.registration}
      subtitle={vehicle.model}
      banner={<SyncBanner />}
      actions={
        isAdmin && (
          <IconButton
            icon="create-outline"
            accessibilityLabel="Edit vehicle"
            onPress={() =>
              navigation.navigate('VehicleForm', { id: vehicle.id })
            }
          />
        )
      }
    >
      <PagedList
        {...getPagedListProps(expenses)}
        items={buildMaintenanceHistory(expenses.records)}
        header={header}
        renderItem={({ item }) => (
          <MaintenanceCard
            expense={item.expense}
            distanceKm={item.distanceKm}
          />
        )}
        empty={
          <EmptyState
            icon="build-outline"
            title="No maintenance yet"
            message="Vehicle maintenance expenses appear here with their reading and cost."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
