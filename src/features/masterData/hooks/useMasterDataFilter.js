import { useState } from 'react';

const ACTIVITY_OPTIONS = [
  { value: 'all', label: 'All', params: {} },
  { value: 'active', label: 'Active', params: { active: true } },
  { value: 'inactive', label: 'Deactivated', params: { active: false } },
];

/** The search text and the chosen chip of a list. The first of `options` means no filter. */
export function useMasterDataFilter(options = ACTIVITY_OPTIONS) {
  const unfilteredValue = options[0].value;
  const [searchText, setSearchText] = useState('');
  const [value, setValue] = useState(unfilteredValue);

  function clearFilter() {
    setSearchText('');
    setValue(unfilteredValue);
  }

  return {
    searchText,
    setSearchText,
    options,
    value,
    setValue,
    clearFilter,
    isFiltered: searchText.trim() !== '' || value !== unfilteredValue,
    params: {
      ...options.find(option => option.value === value).params,
      q: searchText,
    },
  };
}
