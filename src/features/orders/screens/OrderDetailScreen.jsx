import { AppText, Card, SectionHeader } from '../../../components';
import { NextStageButton } from '../../production/components/NextStageButton';
import { RecordDetail } from '../../records/components/RecordDetail';
import { RecordSummary } from '../../records/components/RecordSummary';
import { OrderLines } from '../components/OrderLines';

export function OrderDetailScreen() {
  return (
    <RecordDetail
      entityType="order"
      renderSummary={order => (
        <RecordSummary
          entityType="order"
          record={order}
          title={order.dealerName}
          amount={order.subtotal}
        />
      )}
      renderBody={order => (
        <>
          <OrderLines lines={order.lines} />
          {order.note !== '' && <OrderNote note={order.note} />}
        </>
      )}
      renderFooter={order =>
        order.allowedActions.includes('advance') && (
          <NextStageButton order={order} />
        )
      }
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
