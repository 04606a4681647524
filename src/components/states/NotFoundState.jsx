import { useNavigation } from '@react-navigation/native';
import { EmptyState } from './EmptyState';

/** Stands in for an item that the server answered with 404. `label` names its type. */
export function NotFoundState({ icon, label }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={icon}
      title={`${label} not found`}
      message="It may have been deleted, or you may no longer have access to it."
      actionLabel="Go back"
      onAction={navigation.goBack}
    />
  );
}
