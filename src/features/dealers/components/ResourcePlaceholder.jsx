import { ErrorState, SkeletonList } from '../../../components';

/** The loading or error state of a cached `resource`, or else `children`. */
export function ResourcePlaceholder({ resource, children }) {
  if (resource.isLoading) {
    return <SkeletonList count={3} />;
  }
  if (resource.error) {
    return <ErrorState error={resource.error} onRetry={resource.refresh} />;
  }
  return children;
}
