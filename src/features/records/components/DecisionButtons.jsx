import { useNavigation } from '@react-navigation/native';

import { Button, ButtonRow } from '../../../components';
import { useStatusChange } from '../hooks/useStatusChange';
import { RECORD_TYPES } from '../utils/recordTypes';

export function DecisionButtons({ entityType, record }) {
  const navigation = useNavigation();
  const changeStatus = useStatusChange();
  const { approveLabel, approvedStatus } = RECORD_TYPES[entityType];

  return (
    <ButtonRow>
      <Button
        label="Reject"
        icon="close"
        variant="danger"
        onPress={() =>
          navigation.navigate('RejectRecord', {
            entityType,
            id: record.id,
          })
        }
      />
      <Button
        label={approveLabel}
        icon="checkmark"
        variant="approve"
        onPress={() => changeStatus(entityType, record, { to: approvedStatus })}
      />
    </ButtonRow>
  );
}
