import { StyleSheet, View } from 'react-native';
import { Card, Skeleton, SkeletonGroup } from '../../../components';
import { radii, spacing } from '../../../theme';
import { SummarySkeleton } from '../../reports/components/SummarySkeleton';

export function HomeSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <SummarySkeleton />
      <CardRowSkeleton count={4}>
        <View style={styles.action}>
          <Skeleton width={27} height={27} radius={radii.full} />
        </View>
      </CardRowSkeleton>
      <Skeleton width="35%" height={18} />
      <TileRowSkeleton />
      <TileRowSkeleton />
    </SkeletonGroup>
  );
}

function TileRowSkeleton() {
  return (
    <CardRowSkeleton count={2}>
      <Skeleton width="75%" height={14} />
      <Skeleton width="35%" height={28} />
    </CardRowSkeleton>
  );
}

/** `count` equal cards side by side, each holding `children`. */
function CardRowSkeleton({ count, children }) {
  return (
    <View style={styles.row}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.card}>
          {children}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.cardGap },
  card: { flex: 1, gap: spacing.md },
  action: { alignItems: 'center' },
});
