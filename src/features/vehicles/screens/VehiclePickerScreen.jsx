import { useState } from 'react';
import { EmptyState } from '../../../components';
import { useVehicles } from '../../../hooks/useMasterData';
import { OptionalPicker } from '../../masterData/components/OptionalPicker';

function getVehicleOption({ registration, model, assignedUserName }) {
  return {
    icon: 'car-outline',
    label: registration,
    description: `${model} · ${assignedUserName ? `Now with ${assignedUserName}` : 'Available'}`,
  };
}

export function VehiclePickerScreen() {
  const [searchText, setSearchText] = useState('');
  const vehicles = useVehicles({ q: searchText });
  return (
    <OptionalPicker
      searchText={searchText}
      onSearchTextChange={setSearchText}
      list={vehicles}
      title="Choose a vehicle"
      searchPlaceholder="Search vehicles"
      clearLabel="Unassign vehicle"
      getOption={getVehicleOption}
      empty={
        <EmptyState
          icon="car-outline"
          title="No vehicles yet"
          message="Add one under More, Vehicles. You can assign it later."
        />
      }
    />
  );
}
