import { useState } from 'react';

import { Card, CardRow } from '../../../components';
import { useDealers } from '../../../hooks/useMasterData';
import { useSession } from '../../../hooks/useSession';
import { EmptyPicker } from '../components/EmptyPicker';
import { PickerScreen } from '../components/PickerScreen';
import { useCloseModal } from '../hooks/useModalResult';

/** Returns the chosen dealer's ID to the screen that opened it. */
export function DealerPickerScreen({ route }) {
  const { user } = useSession();
  const closeModal = useCloseModal();
  const [searchText, setSearchText] = useState('');
  const dealers = useDealers({ q: searchText });

  return (
    <PickerScreen
      title="Choose a dealer"
      searchPlaceholder="Search dealers"
      searchText={searchText}
      onSearchTextChange={setSearchText}
      list={dealers}
      renderItem={({ item: dealer }) => (
        <Card
          accessibilityLabel={`${dealer.name}, ${dealer.region}`}
          isSelected={dealer.id === route.params.selectedId}
          onPress={() => closeModal(dealer.id)}
        >
          <CardRow
            icon="storefront-outline"
            title={dealer.name}
            subtitle={
              dealer.repId === user.id
                ? `${dealer.region} · Your dealer`
                : dealer.region
            }
          />
        </Card>
      )}
      empty={<EmptyPicker type="dealer" />}
    />
  );
}
