import { StyleSheet, View } from 'react-native';
import { radii, sizes, useTheme } from '../theme';
import { Icon } from './Icon';

/** `colors` ({ text, fill }) overrides `tone`, for example with a status's colours. */
export function IconSquare({ icon, tone = 'brand', colors }) {
  const theme = useTheme();
  const { text, fill } = colors ?? theme.colors.tones[tone];
  return (
    <View style={[styles.square, { backgroundColor: fill }]}>
      <Icon name={icon} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    width: sizes.iconSquare,
    height: sizes.iconSquare,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.iconSquare,
  },
});
