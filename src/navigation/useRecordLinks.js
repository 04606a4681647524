import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { RECORD_TYPES } from '../features/records/utils/recordTypes';

const RECORD_LINK =
  /^tillbook:\/\/(order|collection|expense)s\/([\da-f-]{36})\/?$/;

/** Opens the record of a link such as `tillbook://orders/<id>`, and ignores any other link. */
export function useRecordLinks() {
  const navigation = useNavigation();

  useEffect(() => {
    function openLink(url) {
      const [, entityType, id] = RECORD_LINK.exec(url ?? '') ?? [];
      if (id) {
        navigation.navigate(RECORD_TYPES[entityType].detailRoute, { id });
      }
    }

    async function openInitialLink() {
      openLink(await Linking.getInitialURL());
    }

    openInitialLink();
    const subscription = Linking.addEventListener('url', event =>
      openLink(event.url),
    );
    return () => subscription.remove();
  }, [navigation]);
}
