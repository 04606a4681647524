import { useNavigation } from '@react-navigation/native';

import {
  EmptyState,
  ErrorState,
  Screen,
  ScreenScroll,
  SkeletonList,
} from '../../../components';
import { useRecordType } from '../hooks/useRecordType';

/** The screen shown while `query`, a result of `useRecord`, has no record. */
export function RecordPlaceholder({ entityType, query, backIcon }) {
  const { label } = useRecordType(entityType);

  return (
    <Screen title={label} backIcon={backIcon}>
      <PlaceholderBody entityType={entityType} query={query} />
    </Screen>
  );
}

function PlaceholderBody({ entityType, query }) {
  const navigation = useNavigation();
  const { label, icon } = useRecordType(entityType);

  if (query.isNotFound) {
    return (
      <EmptyState
        icon={icon}
        title={`${label} not found`}
        message="It may have been deleted, or you may no longer have access to it."
        actionLabel="Go back"
        onAction={() => navigation.goBack()}
      />
    );
  }
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refresh} />;
  }
  return (
    <ScreenScroll>
      <SkeletonList count={3} />
    </ScreenScroll>
  );
}
