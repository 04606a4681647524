import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  MAX_HEADER_FONT_SCALE,
  spacing,
} from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useIsTabScreen } from './useIsTabScreen';

export function ScreenHeader({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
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
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              color={subtitleColor}
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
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
