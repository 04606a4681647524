import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { EmptyState, PagedList } from '../../../components';
import { getPagedListProps } from '../../records/utils/pagedListProps';
import { RECORD_TYPES } from '../../records/utils/recordTypes';
import { canDecide } from '../utils/pendingItems';
import { ApprovalCard } from './ApprovalCard';
import { SwipeableApproval } from './SwipeableApproval';

export function ApprovalList({ inbox, entityType, selection, onRefresh }) {
  const navigation = useNavigation();
  const revealedRowRef = useRef(null);
  const pluralNoun = entityType
    ? RECORD_TYPES[entityType].pluralLabel.toLowerCase()
    : 'orders, collections and expenses';

  function openItem(item) {
    navigation.navigate(RECORD_TYPES[item.entityType].detailRoute, {
      id: item.id,
      inboxFilter: { entityType },
    });
  }

  function closeOtherRow(rowRef) {
    if (revealedRowRef.current !== rowRef) {
      revealedRowRef.current?.current?.close();
      revealedRowRef.current = rowRef;
    }
  }

  function renderItem({ item }) {
    if (!canDecide(item)) {
      return <ApprovalCard item={item} onPress={() => openItem(item)} />;
    }
    if (selection.isActive) {
      return (
        <ApprovalCard
          item={item}
          isSelected={selection.isSelected(item)}
          onPress={() => selection.toggleItem(item)}
        />
      );
    }
    // The list recycles rows: the key keeps a revealed action from passing to another record.
    return (
      <SwipeableApproval
        key={`${item.id}:${item.record.version}`}
        item={item}
        onPress={() => openItem(item)}
        onLongPress={() => selection.selectItems([item])}
        onSwipe={closeOtherRow}
      />
    );
  }

  return (
    <PagedList
      key={entityType}
      {...getPagedListProps(inbox)}
      onRefresh={onRefresh}
      items={inbox.items}
      renderItem={renderItem}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          title="All caught up"
          message={`New ${pluralNoun} will appear here for your decision.`}
        />
      }
    />
  );
}
