import {
  AppText,
  Button,
  ButtonRow,
  Card,
  SectionHeader,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePermissions } from '../../../hooks/usePermissions';
import { ShareDocumentButton } from '../../documents/components/ShareDocumentButton';
import { NextStageButton } from '../../production/components/NextStageButton';
import { RecordDetail } from '../../records/components/RecordDetail';
import { RecordSummary } from '../../records/components/RecordSummary';
import { useRecordType } from '../../records/hooks/useRecordType';
import { PlaySummaryButton } from '../../voice/components/PlaySummaryButton';
import { OrderLines } from '../components/OrderLines';
import { OrderPayments } from '../components/OrderPayments';
import { buildOrderDocument } from '../utils/orderDocument';
import { buildSubmitInput } from '../utils/orderForm';
import { PLACED_STATUSES } from '../utils/orderStatuses';

export function OrderDetailScreen({ navigation }) {
  const formatters = useFormatters();
  const { canCreateOrder, canCreateCollection, canSeeAmounts } =
    usePermissions();
  const collectionNoun = useRecordType('collection').noun;

  function renderFooter(order) {
    const isPlaced = PLACED_STATUSES.includes(order.status);
    const buttons = [
      isPlaced && canCreateOrder && (
        <Button
          key="repeat"
          label="Repeat order"
          variant="secondary"
          onPress={() =>
            navigation.navigate('OrderForm', { repeatOrderId: order.id })
          }
        />
      ),
      isPlaced && canCreateCollection && (
        <Button
          key="collect"
          label={`Add ${collectionNoun}`}
          onPress={() =>
            navigation.navigate('CollectionForm', {
              dealerId: order.dealerId,
              orderId: order.id,
            })
          }
        />
      ),
      order.allowedActions.includes('advance') && (
        <NextStageButton key="advance" order={order} />
      ),
    ].filter(Boolean);

    return buttons.length > 0 && <ButtonRow>{buttons}</ButtonRow>;
  }

  return (
    <RecordDetail
      entityType="order"
      renderHeaderActions={order => (
        <ShareDocumentButton
          buildDocument={() => buildOrderDocument(order, formatters)}
        />
      )}
      renderSummary={order => (
        <RecordSummary
          entityType="order"
          record={order}
          title={order.dealerName}
          amount={order.subtotal}
          aside={<PlaySummaryButton order={order} />}
        />
      )}
      renderBody={order => (
        <>
          <OrderLines lines={order.lines} />
          {order.note !== '' && <OrderNote note={order.note} />}
          {canSeeAmounts && order.status !== 'draft' && (
            <OrderPayments order={order} />
          )}
        </>
      )}
      renderFooter={renderFooter}
      buildSubmitInput={buildSubmitInput}
    />
  );
}

function OrderNote({ note }) {
  return (
    <>
      <SectionHeader title="Note" />
      <Card>
        <AppText selectable>{note}</AppText>
      </Card>
    </>
  );
}
