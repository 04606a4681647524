import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { AppText, Icon, Touchable, useIsCompact } from '../../../components';
import {
  createThemedStyles,
  fonts,
  radii,
  spacing,
  useTheme,
} from '../../../theme';

const OUTLINE_WIDTH = 1.5;

export function QuickActions({ actions }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isCompact = useIsCompact();

  return (
    <View style={styles.row}>
      {actions.map(({ label, accessibilityLabel = label, icon, route }) => (
        <Touchable
          key={label}
          accessibilityLabel={accessibilityLabel}
          onPress={() => navigation.navigate(...route)}
          style={[styles.action, isCompact && styles.halfWidth]}
        >
          <LinearGradient
            colors={colors.tileOutlineGradient}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={styles.outline}
          >
            <View style={styles.tile}>
              <Icon name={icon} size={24} color="brand" isInline />
            </View>
          </LinearGradient>
          <AppText variant="caption" align="center" style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap },
  action: { flexGrow: 1, flexBasis: 0, gap: 6 },
  halfWidth: { flexBasis: '40%' },
  outline: { padding: OUTLINE_WIDTH, borderRadius: radii.card },
  tile: {
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card - OUTLINE_WIDTH,
    backgroundColor: colors.surface,
  },
  label: { fontFamily: fonts.semiBold },
}));
