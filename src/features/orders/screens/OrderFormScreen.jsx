import { FormTextField } from '../../../components';
import { DealerField } from '../../records/components/DealerField';
import { RecordForm } from '../../records/components/RecordForm';
import { RecordFormLoader } from '../../records/components/RecordFormLoader';
import { OrderLinesField } from '../components/OrderLinesField';
import { OrderSubtotal } from '../components/OrderSubtotal';
import { PriceChangeSheet } from '../components/PriceChangeSheet';
import { useOrderForm } from '../hooks/useOrderForm';
import { MAX_NOTE_LENGTH } from '../utils/orderForm';

export function OrderFormScreen({ route }) {
  return (
    <RecordFormLoader entityType="order">
      {loaded => <OrderForm {...loaded} dealerId={route.params?.dealerId} />}
    </RecordFormLoader>
  );
}

function OrderForm(props) {
  const { recordForm, priceChangeSheet } = useOrderForm(props);

  return (
    <>
      <RecordForm
        recordForm={recordForm}
        total={<OrderSubtotal control={recordForm.form.control} />}
      >
        <DealerField />
        <OrderLinesField />
        <FormTextField
          name="note"
          label="Note (optional)"
          placeholder="Delivery instructions, packing…"
          multiline
          rules={{
            maxLength: {
              value: MAX_NOTE_LENGTH,
              message: `Use at most ${MAX_NOTE_LENGTH} characters.`,
            },
          }}
        />
      </RecordForm>
      <PriceChangeSheet {...priceChangeSheet} />
    </>
  );
}
