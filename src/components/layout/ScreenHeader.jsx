import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useIsTabScreen } from './useIsTabScreen';

export function ScreenHeader({
  title,
  subtitle,
  leading,
  actions,
  backIcon = 'arrow-back',
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const hasBackButton = !useIsTabScreen() && navigation.canGoBack();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.row}>
        {hasBackButton ? (
          <IconButton
            icon={backIcon}
            variant="plain"
            accessibilityLabel="Back"
            onPress={navigation.goBack}
            style={styles.backButton}
          />
        ) : null}
        {leading}
        <View style={styles.text}>
          <AppText
            variant="title"
            accessibilityRole="header"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.cardGap,
  },
  backButton: { marginLeft: -6, marginRight: -6 },
  text: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
