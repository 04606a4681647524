import { useState } from 'react';
import { Button, EmptyState, OptionRow } from '../../../components';
import { PickerScreen } from '../../records/components/PickerScreen';
import { useRepDealers } from '../hooks/useRepDealers';

/** Each press saves at once. The route params are the representative's `id` and `name`. */
export function RepDealersScreen({ navigation, route: { params: rep } }) {
  const [searchText, setSearchText] = useState('');
  const dealers = useRepDealers(rep, searchText);

  return (
    <PickerScreen
      title={`Dealers (${dealers.assignedCount})`}
      subtitle={rep.name}
      searchPlaceholder="Search dealers"
      searchText={searchText}
      onSearchTextChange={setSearchText}
      list={dealers}
      renderItem={({ item: dealer }) => (
        <OptionRow
          role="checkbox"
          icon="storefront-outline"
          label={dealer.name}
          description={`${dealer.region} · ${dealer.repName ?? 'No representative'}`}
          isSelected={dealer.repId === rep.id}
          onPress={() => dealers.toggleDealer(dealer)}
        />
      )}
      empty={
        <EmptyState
          icon="storefront-outline"
          title="No dealers yet"
          message="Add them under More, Dealers."
        />
      }
      footer={<Button label="Done" onPress={navigation.goBack} />}
    />
  );
}
