import { useFormatters } from '../../../hooks/useFormatters';
import { ShareDocumentButton } from '../../documents/components/ShareDocumentButton';
import { RecordDetail } from '../../records/components/RecordDetail';
import { RecordSummary } from '../../records/components/RecordSummary';
import { PaymentDetails } from '../components/PaymentDetails';
import { buildReceiptDocument } from '../utils/receiptDocument';

export function CollectionDetailScreen() {
  const formatters = useFormatters();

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
        />
      )}
      renderBody={collection => <PaymentDetails collection={collection} />}
    />
  );
}
