import { useState } from 'react';

/**
 * The inbox's selection mode. A row leaves the selection when it leaves `items`
 * or its record changes, so only what the user saw can be approved.
 */
export function useSelection(items) {
  // Null outside selection mode.
  const [versionsById, setVersionsById] = useState(null);

  function isSelected({ id, record }) {
    return versionsById?.[id] === record.version;
  }

  function selectItems(nextItems) {
    setVersionsById(
      Object.fromEntries(
        nextItems.map(({ id, record }) => [id, record.version]),
      ),
    );
  }

  function toggleItem(item) {
    setVersionsById({
      ...versionsById,
      [item.id]: isSelected(item) ? undefined : item.record.version,
    });
  }

  return {
    isActive: versionsById !== null,
    selectedItems: items.filter(isSelected),
    isSelected,
    selectItems,
    toggleItem,
    endSelection: () => setVersionsById(null),
  };
}
