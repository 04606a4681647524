import { useNavigation } from '@react-navigation/native';

import { Card, CardList, DetailRow, SectionHeader } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { PAYMENT_MODES } from '../utils/paymentModes';
import { LinkedOrderRow } from './LinkedOrderRow';

/** @param {{collection: import('../../../api/schema').components['schemas']['Collection']}} props */
export function PaymentDetails({ collection }) {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { label, referenceLabel } = PAYMENT_MODES[collection.mode];
  const { reference, orderId, orderNumber } = collection;

  return (
    <>
      <SectionHeader title="Payment" />
      <CardList>
        <DetailRow label="Date" value={formatDate(collection.collectedOn)} />
        <DetailRow label="Paid by" value={label} />
        {reference !== '' && (
          <DetailRow label={referenceLabel} value={reference} />
        )}
      </CardList>
      {orderId && (
        <>
          <SectionHeader title="For order" />
          <Card
            onPress={() => navigation.navigate('OrderDetail', { id: orderId })}
          >
            <LinkedOrderRow
              orderId={orderId}
              orderNumber={orderNumber}
              hasChevron
            />
          </Card>
        </>
      )}
    </>
  );
}
