import { View } from 'react-native';
import { createThemedStyles, fonts, radii, sizes } from '../theme';
import { AppText } from './AppText';

function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = sizes.touchTarget }) {
  const styles = useStyles();
  const textSize = {
    fontSize: Math.round(size * 0.35),
    lineHeight: Math.round(size * 0.6),
  };
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <AppText
        color="brand"
        maxFontSizeMultiplier={1}
        style={[styles.initials, textSize]}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.brandContainer,
  },
  initials: { fontFamily: fonts.bold },
}));
