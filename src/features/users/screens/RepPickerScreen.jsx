import { useState } from 'react';
import { EmptyState } from '../../../components';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { OptionalPicker } from '../../masterData/components/OptionalPicker';

export function RepPickerScreen() {
  const [searchText, setSearchText] = useState('');
  const reps = usePagedQuery('/users', {
    role: 'rep',
    active: true,
    q: searchText,
  });
  return (
    <OptionalPicker
      searchText={searchText}
      onSearchTextChange={setSearchText}
      list={reps}
      title="Choose a representative"
      searchPlaceholder="Search by name"
      clearLabel="Unassign representative"
      getOption={rep => ({
        icon: 'person-outline',
        label: rep.name,
        description: rep.email,
      })}
      empty={
        <EmptyState
          icon="people-outline"
          title="No representatives yet"
          message="Invite one under More, Users. You can assign them later."
        />
      }
    />
  );
}
