import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Button, ButtonRow, useGuardedPress } from '../../../components';
import { useStatusChange } from '../hooks/useStatusChange';
import { RECORD_TYPES } from '../utils/recordTypes';

// Longer than a double tap, whose second half would otherwise decide the next record.
const INPUT_DELAY_MS = 600;

function useIsInputDelayed() {
  const { isOpenedAutomatically = false } = useRoute().params;
  const [isDelayed, setIsDelayed] = useState(isOpenedAutomatically);

  useEffect(() => {
    const timer = setTimeout(() => setIsDelayed(false), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return isDelayed;
}

/**
 * @param {object} props
 * @param {import('../utils/recordTypes').WorkflowRecord} props.record
 */
export function DecisionButtons({ entityType, record, onReject, onApproved }) {
  const changeStatus = useStatusChange();
  const isDelayed = useIsInputDelayed();
  const { approveLabel, approvedStatus } = RECORD_TYPES[entityType];

  async function approveRecord() {
    const outcome = await changeStatus(entityType, record, {
      to: approvedStatus,
    });
    if (outcome === 'changed') {
      onApproved();
    }
  }

  const approval = useGuardedPress(approveRecord);

  return (
    <ButtonRow>
      <Button
        label="Reject"
        icon="close"
        variant="danger"
        isDisabled={isDelayed || approval.isPending}
        onPress={onReject}
      />
      <Button
        label={approveLabel}
        icon="checkmark"
        variant="approve"
        isDisabled={isDelayed}
        onPress={approval.handlePress}
      />
    </ButtonRow>
  );
}
