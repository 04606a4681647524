import { useState } from 'react';
import { getErrorMessage } from '../../../api/errorMessages';
import { showErrorToast, useConfirm } from '../../../components';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useDealers } from '../../../hooks/useMasterData';

/**
 * The active dealers, those of `rep` first, and a function that assigns or unassigns one.
 *
 * @param {import('../../../api/schema').components['schemas']['User']} rep
 */
export function useRepDealers(rep, searchText) {
  const confirm = useConfirm();
  const { mutate } = useApiMutation();
  const allDealers = useDealers().items;
  const list = useDealers({ q: searchText });
  // Fixed when the screen opens, so that a row doesn't move when it is pressed.
  const [initialIds] = useState(
    () =>
      new Set(
        allDealers
          .filter(dealer => dealer.repId === rep.id)
          .map(dealer => dealer.id),
      ),
  );
  // A response arrives well before the cached list has reloaded.
  const [savedDealers, setSavedDealers] = useState({});

  const getLatest = dealer => savedDealers[dealer.id] ?? dealer;

  function confirmTransfer(dealer) {
    return confirm({
      title: `Move ${dealer.name}?`,
      message: `${rep.name} takes over from ${dealer.repName}, who will no longer see this dealer's balance.`,
      confirmLabel: 'Move dealer',
    });
  }

  async function toggleDealer(dealer) {
    const isAssigned = dealer.repId === rep.id;
    if (dealer.repId && !isAssigned && !(await confirmTransfer(dealer))) {
      return;
    }
    try {
      const savedDealer = await mutate({
        method: 'patch',
        url: `/dealers/${dealer.id}`,
        data: { repId: isAssigned ? null : rep.id },
      });
      setSavedDealers(dealers => ({ ...dealers, [dealer.id]: savedDealer }));
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  return {
    ...list,
    items: list.items
      .map(getLatest)
      .sort((a, b) => initialIds.has(b.id) - initialIds.has(a.id)),
    assignedCount: allDealers.filter(
      dealer => getLatest(dealer).repId === rep.id,
    ).length,
    toggleDealer,
  };
}
