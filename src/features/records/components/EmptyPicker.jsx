import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../../components';
import { usePermissions } from '../../../hooks/usePermissions';
import { MASTER_DATA_TYPES } from '../../masterData/utils/masterDataTypes';

/** A picker without any item of the master data `type`. An admin can add the first. */
export function EmptyPicker({ type }) {
  const navigation = useNavigation();
  const { isAdmin } = usePermissions();
  const { icon, formRoute } = MASTER_DATA_TYPES[type];
  const nextStep = isAdmin
    ? {
        message: `Add your first ${type}, then choose it here.`,
        actionLabel: `New ${type}`,
        actionIcon: 'add',
        onAction: () => navigation.navigate(formRoute),
      }
    : {
        message: `Ask head office to add ${type}s. They will appear here.`,
        actionLabel: 'Go back',
        onAction: navigation.goBack,
      };

  return <EmptyState icon={icon} title={`No ${type}s yet`} {...nextStep} />;
}
