import { FormTextField } from '../../../components';
import { useProducts } from '../../../hooks/useMasterData';
import { createOptionalTextRules } from '../../../utils/fieldRules';
import { DealerField } from '../../records/components/DealerField';
import { RecordForm } from '../../records/components/RecordForm';
import { RecordFormLoader } from '../../records/components/RecordFormLoader';
import { RecordPlaceholder } from '../../records/components/RecordPlaceholder';
import { CreditSummary } from '../components/CreditSummary';
import { OrderLinesField } from '../components/OrderLinesField';
import { OrderSubtotal } from '../components/OrderSubtotal';
import { PriceChangeSheet } from '../components/PriceChangeSheet';
import { useOrderForm } from '../hooks/useOrderForm';
import { MAX_NOTE_LENGTH } from '../utils/orderForm';
import { repeatOrder } from '../utils/repeatOrder';

/** Route params: `id` to edit an order, or `dealerId` or `repeatOrderId` to start one. */
export function OrderFormScreen({ route }) {
  const { dealerId, repeatOrderId } = route.params ?? {};

  return (
    <RecordFormLoader entityType="order" sourceId={repeatOrderId}>
      {({ record, source, draft }) =>
        source ? (
          <RepeatOrderForm source={source} draft={draft} />
        ) : (
          <OrderForm record={record} draft={draft} dealerId={dealerId} />
        )
      }
    </RecordFormLoader>
  );
}

function RepeatOrderForm({ source, draft }) {
  const products = useProducts();

  // Without today's products, every line would seem to be no longer sold.
  if (products.isLoading || products.error) {
    return <RecordPlaceholder entityType="order" query={products} />;
  }
  const { lines, notice } = repeatOrder(source, products.items);
  return (
    <OrderForm
      title="Repeat order"
      draft={draft}
      dealerId={source.dealerId}
      initialLines={lines}
      notice={draft.draftValues ? '' : notice}
    />
  );
}

function OrderForm({ title, notice, ...formOptions }) {
  const { recordForm, priceChangeSheet } = useOrderForm(formOptions);
  const { record, initialLines } = formOptions;

  return (
    <>
      <RecordForm
        recordForm={recordForm}
        title={title}
        footerContent={<OrderSubtotal control={recordForm.form.control} />}
      >
        <DealerField>
          <CreditSummary />
        </DealerField>
        <OrderLinesField
          canRepeat={!record && !initialLines}
          initialNotice={notice}
        />
        <FormTextField
          name="note"
          label="Note (optional)"
          placeholder="Delivery instructions, packing…"
          multiline
          rules={createOptionalTextRules(MAX_NOTE_LENGTH)}
        />
      </RecordForm>
      <PriceChangeSheet {...priceChangeSheet} />
    </>
  );
}
