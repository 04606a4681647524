import { getErrorMessage } from '../../../api/errorMessages';
import { Banner, SkeletonGroup } from '../../../components';
import { SectionSkeleton } from './SectionSkeleton';

/** Calls `children` with the report of `query` once it has loaded. */
export function SectionBody({ query, children }) {
  if (query.data) {
    return children(query.data);
  }
  if (query.error) {
    return (
      <Banner
        tone="error"
        message={getErrorMessage(query.error)}
        actionLabel="Try again"
        onAction={query.refresh}
      />
    );
  }
  return (
    <SkeletonGroup>
      <SectionSkeleton />
    </SkeletonGroup>
  );
}
