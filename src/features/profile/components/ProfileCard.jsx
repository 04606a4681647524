import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Avatar,
  HeaderGradient,
  useIsCompact,
} from '../../../components';
import { radii, spacing } from '../../../theme';
import { getRoleLabel } from '../../../utils/roles';

/** @param {{user: import('../../../api/schema').components['schemas']['User']}} props */
export function ProfileCard({ user }) {
  const isCompact = useIsCompact();
  return (
    <HeaderGradient style={styles.card}>
      {isCompact ? null : <Avatar name={user.name} size={60} />}
      <View style={styles.text}>
        <AppText variant="title" color="onHeader">
          {user.name}
        </AppText>
        <AppText variant="label" color="onHeaderAmount">
          {getRoleLabel(user.role)}
        </AppText>
        <AppText variant="caption" color="onHeaderSecondary">
          {user.email}
        </AppText>
      </View>
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.summary,
  },
  text: { flex: 1, gap: 2 },
});
