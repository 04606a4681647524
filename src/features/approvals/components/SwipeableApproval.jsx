import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText, Icon, Touchable } from '../../../components';
import { useGuardedPress } from '../../../components/useGuardedPress';
import { createThemedStyles, radii, spacing, useTheme } from '../../../theme';
import { useStatusChange } from '../../records/hooks/useStatusChange';
import { RECORD_TYPES } from '../../records/utils/recordTypes';
import { ApprovalCard } from './ApprovalCard';

const ACTION_WIDTH = 104;

/**
 * An inbox row whose swipe only reveals a decision: a tap takes it. `onReveal`
 * receives the ref of the row's `ReanimatedSwipeable`.
 */
export function SwipeableApproval({ item, onPress, onLongPress, onReveal }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const changeStatus = useStatusChange();
  const swipeableRef = useRef(null);
  const [isRevealed, setIsRevealed] = useState(false);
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

  function handleDragStart() {
    setIsRevealed(true);
    onReveal(swipeableRef);
  }

  const actionHandlers = {
    approve: approval.handlePress,
    reject: openRejection,
  };

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootLeft={false}
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={handleDragStart}
      onSwipeableClose={() => setIsRevealed(false)}
      renderLeftActions={() => (
        <SwipeAction
          label={approveLabel}
          icon="checkmark-circle"
          isRevealed={isRevealed}
          isBusy={approval.isPending}
          onPress={() => void approval.handlePress()}
          style={styles.approve}
        />
      )}
      renderRightActions={() => (
        <SwipeAction
          label="Reject"
          icon="close-circle"
          isRevealed={isRevealed}
          onPress={openRejection}
          style={styles.reject}
        />
      )}
    >
      <ApprovalCard
        item={item}
        onPress={() => isRevealed || onPress()}
        onLongPress={() => isRevealed || onLongPress()}
        accessibilityActions={[
          { name: 'approve', label: approveLabel },
          { name: 'reject', label: 'Reject' },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          void actionHandlers[nativeEvent.actionName]?.()
        }
      />
    </ReanimatedSwipeable>
  );
}

function SwipeAction({ label, icon, isRevealed, isBusy, onPress, style }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      accessibilityLabel={label}
      aria-hidden={!isRevealed}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.action, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.onDecision} />
      ) : (
        <Icon name={icon} size={26} color="onDecision" />
      )}
      <AppText variant="label" color="onDecision" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Touchable>
  );
}

// Each action extends under the card, which hides the card's rounded corner.
const useStyles = createThemedStyles(({ colors }) => ({
  container: { overflow: 'visible' },
  action: {
    width: ACTION_WIDTH + radii.card * 2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
  },
  approve: {
    marginRight: -radii.card * 2,
    paddingRight: radii.card * 2,
    backgroundColor: colors.approve,
  },
  reject: {
    marginLeft: -radii.card * 2,
    paddingLeft: radii.card * 2,
    backgroundColor: colors.reject,
  },
}));
