import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useGuardedPress } from '../../../components/useGuardedPress';
import { useStatusChange } from '../../records/hooks/useStatusChange';
import { RECORD_TYPES } from '../../records/utils/recordTypes';
import { ApprovalCard } from './ApprovalCard';
import { SwipeButton, SwipePanel } from './SwipeAction';

/**
 * An inbox row whose swipe only reveals a decision: a tap takes it. `onSwipe`
 * receives the ref of the row's `ReanimatedSwipeable`.
 *
 * @param {object} props
 * @param {import('../utils/pendingItems').ApprovalItem} props.item
 */
export function SwipeableApproval({ item, onPress, onLongPress, onSwipe }) {
  const navigation = useNavigation();
  const changeStatus = useStatusChange();
  const swipeableRef = useRef(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const [revealedDecision, setRevealedDecision] = useState(null);
  const { entityType, record } = item;
  const { approveLabel, approvedStatus } = RECORD_TYPES[entityType];

  const approval = useGuardedPress(async () => {
    await changeStatus(entityType, record, { to: approvedStatus });
    swipeableRef.current?.close();
  });

  function openRejection() {
    swipeableRef.current.close();
    navigation.navigate('RejectRecord', { entityType, id: record.id });
  }

  function startSwipe() {
    setIsSwiped(true);
    onSwipe(swipeableRef);
  }

  const actions = {
    approve: {
      decision: 'approve',
      label: approveLabel,
      isBusy: approval.isPending,
      onPress: approval.handlePress,
    },
    reject: { decision: 'reject', label: 'Reject', onPress: openRejection },
  };

  return (
    <View>
      <ReanimatedSwipeable
        ref={swipeableRef}
        overshootLeft={false}
        overshootRight={false}
        containerStyle={styles.container}
        onSwipeableOpenStartDrag={startSwipe}
        onSwipeableWillOpen={direction =>
          setRevealedDecision(
            direction === SwipeDirection.RIGHT ? 'approve' : 'reject',
          )
        }
        onSwipeableWillClose={() => setRevealedDecision(null)}
        onSwipeableClose={() => setIsSwiped(false)}
        renderLeftActions={() => <SwipePanel {...actions.approve} />}
        renderRightActions={() => <SwipePanel {...actions.reject} />}
      >
        <ApprovalCard
          item={item}
          onPress={() => !isSwiped && onPress()}
          onLongPress={() => !isSwiped && onLongPress()}
          accessibilityActions={[
            { name: 'approve', label: approveLabel },
            { name: 'reject', label: 'Reject' },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            void actions[nativeEvent.actionName]?.onPress()
          }
        />
      </ReanimatedSwipeable>
      {revealedDecision && <SwipeButton {...actions[revealedDecision]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
});
