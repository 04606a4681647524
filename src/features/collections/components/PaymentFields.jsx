import { useWatch } from 'react-hook-form';

import { FormChipGroup, FormTextField } from '../../../components';
import { validateReference } from '../utils/collectionForm';
import { PAYMENT_MODES } from '../utils/paymentModes';

const MODE_OPTIONS = Object.entries(PAYMENT_MODES).map(
  ([value, { label, icon }]) => ({ value, label, icon }),
);

function getReferenceLabel(mode) {
  const { referenceLabel = 'Reference', isReferenceRequired } =
    PAYMENT_MODES[mode] ?? {};
  return isReferenceRequired ? referenceLabel : `${referenceLabel} (optional)`;
}

/** The form's `mode`, and the `reference` whose label and rule follow it. */
export function PaymentFields() {
  const mode = useWatch({ name: 'mode' });

  return (
    <>
      <FormChipGroup
        name="mode"
        label="Paid by"
        isGrid
        options={MODE_OPTIONS}
        rules={{ required: 'Choose how it was paid', deps: ['reference'] }}
      />
      <FormTextField
        name="reference"
        label={getReferenceLabel(mode)}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        rules={{ validate: validateReference }}
      />
    </>
  );
}
