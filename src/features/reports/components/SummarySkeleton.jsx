import { Skeleton } from '../../../components';
import { radii } from '../../../theme';

const SUMMARY_CARD_HEIGHT = 151;

/** Stands for a `SummaryCard` while it loads. It goes inside a `SkeletonGroup`. */
export function SummarySkeleton() {
  return <Skeleton height={SUMMARY_CARD_HEIGHT} radius={radii.summary} />;
}
