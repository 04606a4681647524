import { View } from 'react-native';

import {
  AppText,
  Card,
  getStatusColors,
  getStatusIcon,
  IconSquare,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSession } from '../../../hooks/useSession';
import { createThemedStyles, radii, spacing, useTheme } from '../../../theme';
import { getNotificationText } from '../../../utils/notificationText';
import { useOpenNotification } from '../hooks/useOpenNotification';

/** @param {{notification: import('../../../api/schema').components['schemas']['Notification']}} props */
export function NotificationCard({ notification }) {
  const styles = useStyles();
  const { user } = useSession();
  const { colors } = useTheme();
  const { formatRelativeTime } = useFormatters();
  const openNotification = useOpenNotification();
  const { status, isRead, createdAt } = notification;
  const { title, subject, detail } = getNotificationText(
    notification,
    user.role,
  );
  const time = formatRelativeTime(createdAt);

  return (
    <Card
      accessibilityLabel={[!isRead && 'Unread', title, subject, detail, time]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openNotification(notification)}
      style={styles.card}
    >
      <IconSquare
        icon={getStatusIcon(status)}
        colors={getStatusColors(colors, status)}
      />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText
            variant={isRead ? 'body' : 'bodyStrong'}
            style={styles.title}
          >
            {title}
          </AppText>
          {isRead ? null : <View style={styles.unreadDot} />}
        </View>
        <AppText variant="caption" numberOfLines={2}>
          {subject}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={3}>
          {time} · {detail}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  unreadDot: {
    width: 8,
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.brand,
  },
}));
