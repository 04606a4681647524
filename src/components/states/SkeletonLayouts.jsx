import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../theme';
import { Card, CardList } from '../Card';
import { Skeleton, SkeletonGroup } from './Skeleton';

/** With `hasFooter`, the cards have the amount and second line of a record's card. */
export function SkeletonList({ hasFooter = true, count = hasFooter ? 6 : 9 }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <CardList key={index}>
          <View style={styles.row}>
            <Skeleton
              width={sizes.iconSquare}
              height={sizes.iconSquare}
              radius={radii.iconSquare}
            />
            <TextLines />
            {hasFooter ? <Skeleton width={64} height={16} /> : null}
          </View>
          {hasFooter ? (
            <View style={styles.row}>
              <Skeleton width="45%" height={10} />
              <Skeleton width={84} height={20} radius={radii.full} />
            </View>
          ) : null}
        </CardList>
      ))}
    </SkeletonGroup>
  );
}

/** The shape of a detail screen: a summary card, a heading and a card of rows. */
export function SkeletonDetail() {
  return (
    <SkeletonGroup style={styles.sections}>
      <Card style={styles.summary}>
        <Skeleton width="55%" height={14} />
        <Skeleton width="40%" height={28} />
        <Skeleton width={96} height={22} radius={radii.full} />
        <Skeleton height={6} />
      </Card>
      <Skeleton width={88} height={16} />
      <CardList>
        {Array.from({ length: 3 }, (_, index) => (
          <View key={index} style={styles.row}>
            <TextLines />
            <Skeleton width={64} height={16} />
          </View>
        ))}
      </CardList>
    </SkeletonGroup>
  );
}

function TextLines() {
  return (
    <View style={styles.lines}>
      <Skeleton width="75%" height={14} />
      <Skeleton width="50%" height={10} />
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
  summary: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
