import { useFormatters } from '../../../hooks/useFormatters';
import { useSession } from '../../../hooks/useSession';
import { AmountAndDateFields } from '../../records/components/AmountAndDateFields';
import { DealerField } from '../../records/components/DealerField';
import { RecordForm } from '../../records/components/RecordForm';
import { RecordFormLoader } from '../../records/components/RecordFormLoader';
import { useRecordForm } from '../../records/hooks/useRecordForm';
import { DuplicateWarning } from '../components/DuplicateWarning';
import { LinkedOrderField } from '../components/LinkedOrderField';
import { OutstandingRow } from '../components/OutstandingRow';
import { OverpaymentWarning } from '../components/OverpaymentWarning';
import { PaymentFields } from '../components/PaymentFields';
import { useDuplicate } from '../hooks/useDuplicate';
import { buildCollectionInput, getFormValues } from '../utils/collectionForm';

export function CollectionFormScreen({ route }) {
  const { dealerId, orderId } = route.params ?? {};

  return (
    <RecordFormLoader entityType="collection">
      {loaded => (
        <CollectionForm {...loaded} dealerId={dealerId} orderId={orderId} />
      )}
    </RecordFormLoader>
  );
}

function CollectionForm({ record, draft, dealerId, orderId }) {
  const { user } = useSession();
  const { getToday } = useFormatters();
  const recordForm = useRecordForm({
    entityType: 'collection',
    record,
    draft,
    defaultValues: record
      ? getFormValues(record)
      : {
          dealerId: user.dealerId ?? dealerId ?? null,
          orderId: orderId ?? null,
          amount: '',
          mode: null,
          reference: '',
          collectedOn: getToday(),
        },
    buildInput: buildCollectionInput,
  });
  const duplicate = useDuplicate(
    recordForm.form.control,
    record?.id ?? draft.recordId,
  );

  return (
    <RecordForm
      recordForm={recordForm}
      submitLabel={duplicate && 'Submit possible duplicate'}
    >
      <DealerField onChange={() => recordForm.form.setValue('orderId', null)}>
        <OutstandingRow />
      </DealerField>
      <AmountAndDateFields dateName="collectedOn" />
      <OverpaymentWarning />
      <PaymentFields />
      {duplicate && <DuplicateWarning duplicate={duplicate} />}
      <LinkedOrderField />
    </RecordForm>
  );
}
