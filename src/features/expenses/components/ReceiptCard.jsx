import { useNavigation } from '@react-navigation/native';
import { Image, View } from 'react-native';

import {
  Card,
  Icon,
  Skeleton,
  SkeletonGroup,
  Touchable,
} from '../../../components';
import { createThemedStyles, radii, spacing } from '../../../theme';

const PREVIEW_HEIGHT = 200;

/** A preview of the photo at `uri`, which opens it full screen. Without `uri` it is loading. */
export function ReceiptCard({ uri, children }) {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Card style={styles.card}>
      {uri ? (
        <Touchable
          accessibilityLabel="View receipt"
          onPress={() => navigation.navigate('ReceiptViewer', { uri })}
        >
          <Image source={{ uri }} style={styles.preview} />
          <View style={styles.expandIcon}>
            <Icon name="expand-outline" size={18} color="onPrimary" />
          </View>
        </Touchable>
      ) : (
        <SkeletonGroup>
          <Skeleton height={PREVIEW_HEIGHT} radius={radii.iconSquare} />
        </SkeletonGroup>
      )}
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm, padding: spacing.sm },
  preview: {
    height: PREVIEW_HEIGHT,
    borderRadius: radii.iconSquare,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceVariant,
  },
  expandIcon: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
