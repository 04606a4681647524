import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../../components';
import { radii, spacing } from '../../../theme';

export function HomeSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={148} radius={radii.summary} />
      <Skeleton width="35%" height={18} />
      <TileRow />
      <TileRow />
    </SkeletonGroup>
  );
}

function TileRow() {
  return (
    <View style={styles.row}>
      <Skeleton width="48.5%" height={84} radius={radii.card} />
      <Skeleton width="48.5%" height={84} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
