import { Button } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { ShareDocumentButton } from '../../documents/components/ShareDocumentButton';
import { useShareDocument } from '../../documents/hooks/useShareDocument';
import { RecordDetail } from '../../records/components/RecordDetail';
import { RecordSummary } from '../../records/components/RecordSummary';
import { PaymentDetails } from '../components/PaymentDetails';
import { buildReceiptDocument } from '../utils/receiptDocument';

function isSharingMainAction({ status, allowedActions }) {
  return status !== 'rejected' && allowedActions.length === 0;
}

export function CollectionDetailScreen() {
  const formatters = useFormatters();
  const shareDocument = useShareDocument();

  return (
    <RecordDetail
      entityType="collection"
      renderHeaderActions={collection =>
        !isSharingMainAction(collection) && (
          <ShareDocumentButton
            buildDocument={() => buildReceiptDocument(collection, formatters)}
          />
        )
      }
      renderSummary={collection => (
        <RecordSummary
          entityType="collection"
          record={collection}
          title={collection.dealerName}
          amount={collection.amount}
        />
      )}
      renderBody={collection => <PaymentDetails collection={collection} />}
      renderFooter={collection =>
        isSharingMainAction(collection) && (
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
