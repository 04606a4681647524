import { useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { useDisclosure } from '../../../components';
import { useSession } from '../../../hooks/useSession';
import { applyCurrentPrices } from '../../../utils/money';
import { useRecordForm } from '../../records/hooks/useRecordForm';
import { buildOrderInput, getFormValues } from '../utils/orderForm';

/**
 * Returns the order's `recordForm`, and the props of its `PriceChangeSheet`. The
 * route param `priceChanges` opens the sheet, after a submit from the detail.
 */
export function useOrderForm({ record, draft, dealerId, initialLines = [] }) {
  const { user } = useSession();
  const initialPriceChanges = useRoute().params?.priceChanges;
  const priceSheet = useDisclosure(Boolean(initialPriceChanges));
  const [refusal, setRefusal] = useState(
    () =>
      initialPriceChanges && {
        input: buildOrderInput({
          ...(draft.draftValues ?? getFormValues(record)),
          shouldSubmit: true,
        }),
        priceChanges: initialPriceChanges,
      },
  );

  function showPriceChanges({ code, priceChanges }, input) {
    if (code !== 'price_changed') {
      return false;
    }
    setRefusal({ input, priceChanges });
    priceSheet.open();
    return true;
  }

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
    onRefusal: showPriceChanges,
  });

  function acceptPrices() {
    const { form, submitRecord, saveAsDraft } = recordForm;
    applyCurrentPrices(form.getValues('lines'), refusal.priceChanges).forEach(
      (line, index) =>
        form.setValue(`lines.${index}.unitPrice`, String(line.unitPrice)),
    );
    priceSheet.close();
    return refusal.input.shouldSubmit ? submitRecord() : saveAsDraft();
  }

  return {
    recordForm,
    priceChangeSheet: {
      isOpen: priceSheet.isOpen,
      onClose: priceSheet.close,
      refusal,
      onAccept: acceptPrices,
    },
  };
}
