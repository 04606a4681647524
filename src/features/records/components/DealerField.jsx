import { useFormContext, useWatch } from 'react-hook-form';

import { Card, CardRow, FormField, TextButton } from '../../../components';
import { useDealer } from '../../../hooks/useMasterData';
import { useSession } from '../../../hooks/useSession';
import { useOpenModal } from '../hooks/useModalResult';

/**
 * The form's `dealerId` field, fixed for a dealer user. `children` appear in the
 * card once a dealer is chosen, and `onChange` runs when the user picks another.
 */
export function DealerField({ onChange, children }) {
  const { user } = useSession();
  const { setValue } = useFormContext();
  const dealerId = useWatch({ name: 'dealerId' });
  const dealer = useDealer(dealerId);
  const openPicker = useOpenModal('DealerPicker', pickedId => {
    if (pickedId !== dealerId) {
      setValue('dealerId', pickedId, { shouldValidate: true });
      onChange?.(pickedId);
    }
  });

  function pickDealer() {
    openPicker({ selectedId: dealerId });
  }

  const renderDealer = ({ fieldState }) => (
    <Card hasError={fieldState.invalid}>
      <CardRow
        icon="storefront-outline"
        title={dealer?.name ?? user.dealerName ?? 'Dealer'}
        subtitle={dealer?.region}
        trailing={
          user.role !== 'dealer' && (
            <TextButton
              label="Change"
              accessibilityLabel="Change dealer"
              onPress={pickDealer}
            />
          )
        }
      />
      {children}
    </Card>
  );
  const renderPrompt = ({ fieldState }) => (
    <Card
      hasError={fieldState.invalid}
      accessibilityLabel="Choose a dealer"
      onPress={pickDealer}
    >
      <CardRow
        icon="storefront-outline"
        title="Choose a dealer"
        subtitle="Search by name or region"
        hasChevron
      />
    </Card>
  );

  return (
    <FormField
      name="dealerId"
      rules={{
        required: 'Choose a dealer',
        validate: (id, values) =>
          dealer?.active !== false ||
          !values.shouldSubmit ||
          'This dealer has been deactivated',
      }}
    >
      {dealerId ? renderDealer : renderPrompt}
    </FormField>
  );
}
