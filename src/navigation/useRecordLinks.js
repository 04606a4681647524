import { useEffect } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'react-redux';
import { launchLinkRead, selectSession } from '../store/slices/sessionSlice';
import { useOpenRecord } from './useOpenRecord';

const RECORD_LINK =
  /^tillbook:\/\/(order|collection|expense)s\/([\da-f-]{36})\/?$/;

/** Opens the record of a link such as `tillbook://orders/<id>`, and ignores any other link. */
export function useRecordLinks() {
  const store = useStore();
  const openRecord = useOpenRecord();

  useEffect(() => {
    function openLink(url) {
      const [, entityType, id] = RECORD_LINK.exec(url ?? '') ?? [];
      if (id) {
        openRecord(entityType, id);
      }
    }

    // The system reports the same launch link until the app is closed.
    async function openLaunchLink() {
      if (!selectSession(store.getState()).hasReadLaunchLink) {
        store.dispatch(launchLinkRead());
        openLink(await Linking.getInitialURL());
      }
    }

    openLaunchLink();
    const subscription = Linking.addEventListener('url', event =>
      openLink(event.url),
    );
    return () => subscription.remove();
  }, [store, openRecord]);
}
