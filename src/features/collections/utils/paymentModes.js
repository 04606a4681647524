/** The label of each payment mode, and the name of the reference that it comes with. */
export const PAYMENT_MODES = {
  cash: {
    label: 'Cash',
    icon: 'cash-outline',
    description: 'Payment in cash',
    referenceLabel: 'Receipt number',
    isReferenceRequired: false,
  },
  cheque: {
    label: 'Cheque',
    icon: 'document-text-outline',
    description: 'Payment by cheque',
    referenceLabel: 'Cheque number',
    isReferenceRequired: true,
  },
  bank_transfer: {
    label: 'Bank transfer',
    icon: 'swap-horizontal-outline',
    description: 'Payment by bank transfer',
    referenceLabel: 'Transfer reference',
    isReferenceRequired: true,
  },
  upi_other: {
    label: 'UPI / other',
    icon: 'phone-portrait-outline',
    description: 'Payment by UPI / other',
    referenceLabel: 'Transaction reference',
    isReferenceRequired: false,
  },
};
