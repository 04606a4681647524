import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components';
import { STAGES } from '../utils/stages';

/**
 * @param {object} props
 * @param {import('../../../api/schema').components['schemas']['Order']} props.order
 */
export function NextStageButton({ order, variant }) {
  const navigation = useNavigation();
  const { actionLabel } = STAGES[order.status];

  return (
    <Button
      label={actionLabel}
      accessibilityLabel={`${actionLabel}, ${order.number}`}
      icon="arrow-forward"
      variant={variant}
      onPress={() =>
        navigation.navigate('StageChange', {
          id: order.id,
          stage: order.status,
          version: order.version,
        })
      }
    />
  );
}
