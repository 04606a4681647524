import { useState } from 'react';

export const NO_FILTERS = { status: [], from: undefined, to: undefined };

/**
 * Holds a list's search text and the filters that the user can change. Any other
 * key of `initialFilters`, such as `dealerId`, stays fixed.
 */
export function useListFilters(initialFilters) {
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState({ ...NO_FILTERS, ...initialFilters });

  const hasDateRange = Boolean(filters.from || filters.to);
  const filterCount = filters.status.length + (hasDateRange ? 1 : 0);

  function updateFilters(changes) {
    setFilters(current => ({ ...current, ...changes }));
  }

  function clearFilters() {
    setSearchText('');
    updateFilters(NO_FILTERS);
  }

  return {
    searchText,
    setSearchText,
    filters,
    updateFilters,
    clearFilters,
    filterCount,
    isFiltered: filterCount > 0 || searchText.trim() !== '',
  };
}
