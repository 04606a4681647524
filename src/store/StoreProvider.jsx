import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { createStore } from './createStore';
import { appStateChanged } from './slices/syncSlice';
import { saveCache, startSync, syncNow } from './sync/lifecycleThunks';

export function StoreProvider({ services, children }) {
  const [store] = useState(() => createStore(services));

  useEffect(() => {
    store.dispatch(appStateChanged(AppState.currentState));
    const stopSync = store.dispatch(startSync());
    const subscription = AppState.addEventListener('change', appState => {
      store.dispatch(appStateChanged(appState));
      store.dispatch(appState === 'active' ? syncNow() : saveCache());
    });
    return () => {
      subscription.remove();
      stopSync();
    };
  }, [store]);

  return <Provider store={store}>{children}</Provider>;
}
