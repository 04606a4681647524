import { useWatch } from 'react-hook-form';
import { CardList, FormSwitch, IconLabel } from '../../../components';
import { useDealer } from '../../../hooks/useMasterData';
import { usePermissions } from '../../../hooks/usePermissions';
import { PickerField } from '../../masterData/components/PickerField';

/** The dealer that a dealer user belongs to, and what they may do for it. */
export function DealerAccessFields() {
  const { isSuperadmin } = usePermissions();
  const dealer = useDealer(useWatch({ name: 'dealerId' }));
  return (
    <>
      <PickerField
        name="dealerId"
        label="Dealer account"
        placeholder="Choose a dealer"
        valueText={dealer?.name}
        pickerRoute="DealerPicker"
        rules={{ required: 'Choose a dealer' }}
      />
      <CardList>
        <FormSwitch
          name="canOrder"
          label="Can place orders"
          description="For their own shop only"
          isDisabled={!isSuperadmin}
        />
        <FormSwitch
          name="canCollect"
          label="Can record payments"
          description="An admin confirms each one"
          isDisabled={!isSuperadmin}
        />
        {isSuperadmin ? null : (
          <IconLabel
            icon="lock-closed-outline"
            variant="caption"
            text="Only a superadmin can change these permissions."
          />
        )}
      </CardList>
    </>
  );
}
