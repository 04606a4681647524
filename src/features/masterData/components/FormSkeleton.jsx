import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../../components';
import { radii, sizes, spacing } from '../../../theme';

const LABEL_WIDTHS = [96, 64, 120];

export function FormSkeleton() {
  return (
    <SkeletonGroup style={styles.fields}>
      {LABEL_WIDTHS.map(width => (
        <View key={width} style={styles.field}>
          <Skeleton width={width} height={14} />
          <Skeleton height={sizes.control} radius={radii.control} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  field: { gap: spacing.cardGap },
});
