import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  Button,
  ChipGroup,
  Field,
  Form,
  FormTextField,
  Screen,
  useUnsavedInputGuard,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecord } from '../../../hooks/useRecord';
import { countCharacters } from '../../../utils/fieldRules';
import { RecordPlaceholder } from '../components/RecordPlaceholder';
import { useCloseModal } from '../hooks/useModalResult';
import { useStatusChange } from '../hooks/useStatusChange';
import { RECORD_TYPES } from '../utils/recordTypes';
import {
  MAX_REASON_LENGTH,
  validateRejectionReason,
} from '../utils/rejectionReason';

export function RejectRecordScreen({ route }) {
  const { entityType, id } = route.params;
  const query = useRecord(entityType, id);

  return query.record ? (
    <RejectionForm entityType={entityType} record={query.record} />
  ) : (
    <RecordPlaceholder entityType={entityType} query={query} backIcon="close" />
  );
}

function RejectionForm({ entityType, record }) {
  // The decision applies to the version that the user saw, not to a live update.
  const [reviewedRecord] = useState(record);
  const { formatTrimmedMoney } = useFormatters();
  const changeStatus = useStatusChange();
  const closeModal = useCloseModal();
  const form = useForm({ defaultValues: { reason: '' } });
  useUnsavedInputGuard(form);
  const reason = useWatch({ control: form.control, name: 'reason' });
  const { noun, rejectionReasons } = RECORD_TYPES[entityType];

  async function rejectRecord(values) {
    const outcome = await changeStatus(entityType, reviewedRecord, {
      to: 'rejected',
      reason: values.reason.trim(),
    });
    if (outcome !== 'failed') {
      closeModal(outcome);
    }
  }

  return (
    <Screen
      title={`Reject ${noun}`}
      subtitle={`${record.number ?? formatTrimmedMoney(record.amount)} · ${record.dealerName ?? record.createdByName}`}
      backIcon="close"
      footer={
        <Button
          label={`Reject ${noun}`}
          variant="reject"
          onPress={form.handleSubmit(rejectRecord)}
        />
      }
    >
      <Form form={form}>
        <Field label="Common reasons">
          <ChipGroup
            accessibilityLabel="Common reasons"
            options={rejectionReasons.map(text => ({
              value: text,
              label: text,
            }))}
            value={reason}
            onChange={text =>
              form.setValue('reason', text, { shouldValidate: true })
            }
          />
        </Field>
        <FormTextField
          name="reason"
          label="Reason"
          placeholder="What needs to change?"
          hint={`${record.createdByName} will see this · ${countCharacters(reason)}/${MAX_REASON_LENGTH}`}
          multiline
          rules={{ validate: validateRejectionReason }}
        />
      </Form>
    </Screen>
  );
}
