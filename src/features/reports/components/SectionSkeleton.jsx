import { StyleSheet, View } from 'react-native';
import { CardList, Skeleton } from '../../../components';
import { spacing } from '../../../theme';

const BAR_WIDTHS = ['100%', '70%', '45%'];

/** Stands for a report's section while it loads. It goes inside a `SkeletonGroup`. */
export function SectionSkeleton() {
  return (
    <CardList>
      {BAR_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <View style={styles.labels}>
            <Skeleton width="45%" height={14} />
            <Skeleton width={72} height={14} />
          </View>
          <Skeleton width={width} height={8} />
        </View>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingVertical: spacing.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
