import { getErrorMessage } from '../../../api/errorMessages';
import { ErrorState, SkeletonList } from '../../../components';

/** The loading or error state of a cached `resource`, or else `children`. */
export function ResourcePlaceholder({ resource, children }) {
  if (resource.isLoading) {
    return <SkeletonList count={3} />;
  }
  if (resource.error) {
    return (
      <ErrorState
        message={getErrorMessage(resource.error)}
        isOffline={resource.error.code === 'offline'}
        onRetry={resource.refresh}
      />
    );
  }
  return children;
}
