import { Button, IconSquare } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { ShareDocumentButton } from '../../documents/components/ShareDocumentButton';
import { useShareDocument } from '../../documents/hooks/useShareDocument';
import { RecordDetail } from '../../records/components/RecordDetail';
import { RecordSummary } from '../../records/components/RecordSummary';
import { PaymentDetails } from '../components/PaymentDetails';
import { PAYMENT_MODES } from '../utils/paymentModes';
import { buildReceiptDocument } from '../utils/receiptDocument';

export function CollectionDetailScreen() {
  const formatters = useFormatters();
  const shareDocument = useShareDocument();

  return (
    <RecordDetail
      entityType="collection"
      renderHeaderActions={collection => (
        <ShareDocumentButton
          buildDocument={() => buildReceiptDocument(collection, formatters)}
        />
      )}
      renderSummary={collection => (
        <RecordSummary
          entityType="collection"
          record={collection}
          title={collection.dealerName}
          amount={collection.amount}
          aside={<IconSquare icon={PAYMENT_MODES[collection.mode].icon} />}
        />
      )}
      renderBody={collection => <PaymentDetails collection={collection} />}
      renderFooter={collection =>
        collection.status !== 'rejected' && (
          <Button
            label="Share receipt"
            icon="share-outline"
            onPress={() =>
              shareDocument(buildReceiptDocument(collection, formatters))
            }
          />
        )
      }
    />
  );
}
