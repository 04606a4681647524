import { SkeletonGroup } from '../../../components';
import { SectionSkeleton } from '../../reports/components/SectionSkeleton';
import { SummarySkeleton } from '../../reports/components/SummarySkeleton';

export function AccountSkeleton() {
  return (
    <SkeletonGroup>
      <SummarySkeleton />
      <SectionSkeleton />
    </SkeletonGroup>
  );
}
