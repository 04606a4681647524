import { Image, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, HeaderGradient } from '../../../components';
import { spacing } from '../../../theme';

const LOGO = require('../../../assets/images/logo.png');

/** `heightRatio` is the least share of the window's height that the hero takes. */
export function BrandHero({ title, message, heightRatio = 0, onLayout }) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <HeaderGradient
      onLayout={onLayout}
      style={[
        styles.hero,
        {
          minHeight: height * heightRatio,
          paddingTop: insets.top + spacing.xxl,
        },
      ]}
    >
      <Image aria-hidden source={LOGO} style={styles.logo} />
      <AppText
        variant="display"
        color="onHeader"
        accessibilityRole="header"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="onHeaderSecondary">{message}</AppText>
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'flex-end',
    gap: spacing.xs,
    marginBottom: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingBottom: 40,
    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
  },
  logo: { width: 64, height: 64, marginBottom: spacing.md },
  title: { fontSize: 32, lineHeight: 40 },
});
