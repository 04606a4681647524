import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { TextButton } from '../../../components';
import { MAX_HEADER_FONT_SCALE, spacing } from '../../../theme';

/** @param {{resource: 'dealers'|'products'}} props */
export function ImportButton({ resource }) {
  const navigation = useNavigation();
  return (
    <TextButton
      label="Import"
      accessibilityLabel={`Import ${resource}`}
      textProps={{ maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE }}
      onPress={() => navigation.navigate('Import', { resource })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: spacing.sm },
});
