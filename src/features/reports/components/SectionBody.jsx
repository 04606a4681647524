import { getErrorMessage } from '../../../api/errorMessages';
import { Banner, Skeleton, SkeletonGroup } from '../../../components';
import { radii } from '../../../theme';

const SKELETON_HEIGHT = 190;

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
      <Skeleton height={SKELETON_HEIGHT} radius={radii.card} />
    </SkeletonGroup>
  );
}
