import { useWatch } from 'react-hook-form';

import {
  Button,
  DiscardButton,
  Form,
  FormChipGroup,
  FormTextField,
  Screen,
} from '../../../components';
import { useFormDraft } from '../../../hooks/useFormDraft';
import { useDealer } from '../../../hooks/useMasterData';
import { createTextRules } from '../../../utils/fieldRules';
import { AmountAndDateFields } from '../../records/components/AmountAndDateFields';
import { AdjustmentPreview } from '../components/AdjustmentPreview';
import { useAdjustmentForm } from '../hooks/useAdjustmentForm';
import { ADJUSTMENT_KINDS } from '../utils/adjustmentForm';

const MAX_REASON_LENGTH = 300;

const KIND_OPTIONS = Object.entries(ADJUSTMENT_KINDS).map(
  ([value, { label }]) => ({ value, label }),
);

const SIGN_OPTIONS = [
  { value: 1, label: 'Dealer owes more' },
  { value: -1, label: 'Dealer owes less' },
];

export function AdjustmentFormScreen({ route }) {
  const { dealerId } = route.params;
  const dealer = useDealer(dealerId);
  const draft = useFormDraft(`adjustment:${dealerId}`);

  return draft.isRestoring || !dealer ? (
    <Screen title="New adjustment" backIcon="close" />
  ) : (
    <AdjustmentForm dealer={dealer} draft={draft} />
  );
}

function AdjustmentForm({ dealer, draft }) {
  const { form, hasChanges, discardChanges, submitForm } = useAdjustmentForm({
    dealer,
    draft,
  });

  return (
    <Screen
      title="New adjustment"
      subtitle={dealer.name}
      backIcon="close"
      actions={
        hasChanges && (
          <DiscardButton
            isAutosaved={!draft.hasAutosaveFailed}
            onDiscard={discardChanges}
          />
        )
      }
      footer={<Button label="Add adjustment" onPress={submitForm} />}
    >
      <Form form={form}>
        <FormChipGroup
          name="kind"
          label="Kind"
          options={KIND_OPTIONS}
          rules={{ required: 'Choose the kind of adjustment' }}
        />
        <SignField />
        <AmountAndDateFields dateName="effectiveOn" />
        <FormTextField
          name="reason"
          label="Reason"
          hint="The dealer sees this on the statement."
          multiline
          rules={createTextRules('Enter the reason', MAX_REASON_LENGTH)}
        />
        <AdjustmentPreview dealerId={dealer.id} />
      </Form>
    </Screen>
  );
}

function SignField() {
  const kind = useWatch({ name: 'kind' });
  const isSignOpen = kind !== null && ADJUSTMENT_KINDS[kind].sign === undefined;

  return (
    isSignOpen && (
      <FormChipGroup name="sign" label="Effect" options={SIGN_OPTIONS} />
    )
  );
}
