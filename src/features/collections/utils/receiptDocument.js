import { getDocumentStatus } from '../../documents/utils/documentStatus';
import { PAYMENT_MODES } from './paymentModes';

function getAmountLabel({ status, syncState }) {
  if (status === 'confirmed' && !syncState) {
    return 'Amount received';
  }
  return status === 'rejected' ? 'Amount rejected' : 'Amount to be confirmed';
}

/**
 * Returns the content of a payment receipt's PDF.
 *
 * @param {import('../../../api/schema').components['schemas']['Collection']} collection
 */
export function buildReceiptDocument(collection, { formatMoney, formatDate }) {
  const { label, referenceLabel } = PAYMENT_MODES[collection.mode];

  return {
    name: `Receipt ${collection.number ?? collection.dealerName}`,
    title: 'Payment receipt',
    number: collection.number,
    status: getDocumentStatus('collection', collection),
    facts: [
      { label: 'Dealer', value: collection.dealerName },
      { label: 'Recorded by', value: collection.createdByName },
      { label: 'For order', value: collection.orderNumber },
    ],
    table: {
      columns: [
        { label: 'Date' },
        { label: 'Paid by' },
        { label: referenceLabel },
        { label: 'Amount', isNumeric: true },
      ],
      rows: [
        [
          formatDate(collection.collectedOn),
          label,
          collection.reference || '—',
          formatMoney(collection.amount),
        ],
      ],
    },
    totals: [
      {
        label: getAmountLabel(collection),
        value: formatMoney(collection.amount),
      },
    ],
  };
}
