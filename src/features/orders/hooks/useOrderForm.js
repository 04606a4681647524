import { useState } from 'react';

import { useDisclosure } from '../../../components';
import { useSession } from '../../../hooks/useSession';
import { useRecordForm } from '../../records/hooks/useRecordForm';
import {
  applyPriceChanges,
  buildOrderInput,
  getFormValues,
  getSubtotal,
} from '../utils/orderForm';

/** Returns the order's `recordForm`, and the props of its `PriceChangeSheet`. */
export function useOrderForm({ record, draft, dealerId, initialLines = [] }) {
  const { user } = useSession();
  const priceSheet = useDisclosure();
  const [priceChanges, setPriceChanges] = useState([]);

  const recordForm = useRecordForm({
    entityType: 'order',
    record,
    draft,
    defaultValues: record
      ? getFormValues(record)
      : {
          dealerId: user.dealerId ?? dealerId ?? null,
          lines: initialLines,
          note: '',
        },
    buildInput: buildOrderInput,
    onRefusal: error => {
      if (error.code !== 'price_changed') {
        return false;
      }
      setPriceChanges(error.priceChanges);
      priceSheet.open();
      return true;
    },
  });

  const { lines, shouldSubmit } = recordForm.form.getValues();
  const repricedLines = applyPriceChanges(lines, priceChanges);

  function acceptPrices() {
    repricedLines.forEach((line, index) =>
      recordForm.form.setValue(`lines.${index}.unitPrice`, line.unitPrice),
    );
    priceSheet.close();
    return shouldSubmit ? recordForm.submitRecord() : recordForm.saveAsDraft();
  }

  return {
    recordForm,
    priceChangeSheet: {
      isOpen: priceSheet.isOpen,
      onClose: priceSheet.close,
      priceChanges,
      previousSubtotal: getSubtotal(lines),
      currentSubtotal: getSubtotal(repricedLines),
      acceptLabel: shouldSubmit ? 'Accept and submit' : 'Accept and save',
      onAccept: acceptPrices,
    },
  };
}
