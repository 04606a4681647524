import { useNavigation } from '@react-navigation/native';

import { TextButton } from '../../../components';

/** @param {{resource: 'dealers'|'products'}} props */
export function ImportButton({ resource }) {
  const navigation = useNavigation();
  return (
    <TextButton
      label="Import"
      accessibilityLabel={`Import ${resource}`}
      onPress={() => navigation.navigate('Import', { resource })}
    />
  );
}
