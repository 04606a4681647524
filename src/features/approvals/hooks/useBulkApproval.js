import { useState } from 'react';

import { isConnectionError } from '../../../api/errors';
import { useConfirm, useDisclosure } from '../../../components';
import { useBalances } from '../../../hooks/useBalances';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecordTransition } from '../../../hooks/useRecordTransition';
import { useServices } from '../../../services/ServicesContext';
import { RECORD_TYPES } from '../../records/utils/recordTypes';
import { getBatchWarning } from '../utils/batchWarning';

/** Approves several inbox items in turn, and keeps a result `{item, error}` for each. */
export function useBulkApproval() {
  const confirm = useConfirm();
  const { formatCount } = useFormatters();
  const { balancesByDealerId } = useBalances();
  const { haptics } = useServices();
  const { transitionRecord } = useRecordTransition();
  const resultSheet = useDisclosure();
  const [results, setResults] = useState([]);
  const [progress, setProgress] = useState(null);

  async function approveItem({ entityType, record }) {
    try {
      await transitionRecord(entityType, record, {
        to: RECORD_TYPES[entityType].approvedStatus,
      });
      return null;
    } catch (error) {
      return error;
    }
  }

  async function approveInTurn(items) {
    const itemResults = [];
    let error = null;
    for (const item of items) {
      setProgress({ doneCount: itemResults.length, totalCount: items.length });
      // Without a connection, each remaining item would wait for its own timeout.
      if (!isConnectionError(error)) {
        error = await approveItem(item);
      }
      itemResults.push({ item, error });
    }
    setProgress(null);
    return itemResults;
  }

  /** Resolves to the results, or to null if the user cancels. */
  async function approveItems(items) {
    const itemsText = formatCount(items.length, 'item');
    const isConfirmed = await confirm({
      title: `Approve ${itemsText}?`,
      message: getBatchWarning(items, balancesByDealerId),
      confirmLabel: `Approve ${itemsText}`,
    });
    if (!isConfirmed) {
      return null;
    }

    const itemResults = await approveInTurn(items);
    if (itemResults.some(({ error }) => error)) {
      haptics.notifyWarning();
    } else {
      haptics.notifySuccess();
    }
    setResults(itemResults);
    resultSheet.open();
    return itemResults;
  }

  return { approveItems, progress, results, resultSheet };
}
