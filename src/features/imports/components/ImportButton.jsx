import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { TextButton } from '../../../components';
import { spacing } from '../../../theme';

/** @param {{resource: 'dealers'|'products'}} props */
export function ImportButton({ resource }) {
  const navigation = useNavigation();
  return (
    <TextButton
      label="Import"
      accessibilityLabel={`Import ${resource}`}
      onPress={() => navigation.navigate('Import', { resource })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: spacing.sm },
});
