import { Banner } from '../../../components';
import { useReceiptDownload } from '../../../hooks/useReceiptDownload';
import { ReceiptCard } from './ReceiptCard';

/** A receipt that the server holds. */
export function UploadedReceipt({ receiptUrl, children }) {
  const { uri, error, retryDownload } = useReceiptDownload(receiptUrl);
  if (!error) {
    return <ReceiptCard uri={uri}>{children}</ReceiptCard>;
  }

  const isOffline = error.code === 'offline';
  return (
    <>
      <Banner
        tone={isOffline ? 'neutral' : 'error'}
        icon={isOffline ? 'cloud-offline-outline' : undefined}
        message={
          isOffline
            ? 'A receipt is attached. Connect to the internet to see it.'
            : "Couldn't load the receipt."
        }
        actionLabel="Try again"
        onAction={retryDownload}
      />
      {children}
    </>
  );
}
