import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../../components';

const MATCH_TEXTS = {
  reference: 'Same reference',
  amount_and_date: 'Same amount and date',
};

/** `duplicate` is a result of `findDuplicate`. */
export function DuplicateWarning({ duplicate: { collection, match } }) {
  const navigation = useNavigation();
  const name = collection.number ?? 'an unsent payment';

  return (
    <Banner
      icon="copy-outline"
      message={`Possible duplicate. ${MATCH_TEXTS[match]} as\n${name}`}
      actionLabel="View"
      onAction={() =>
        navigation.navigate('CollectionDetail', { id: collection.id })
      }
    />
  );
}
