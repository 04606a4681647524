import {
  CommonActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Returns a function that opens the modal route `modalName`. `onResult` receives
 * what the modal passes to `useCloseModal`. The result travels as a route param,
 * because params must be serializable and so cannot hold a callback.
 */
export function useOpenModal(modalName, onResult) {
  const navigation = useNavigation();
  const route = useRoute();
  const modalResult = route.params?.modalResult;
  const handleResult = useEffectEvent(onResult);

  useEffect(() => {
    if (modalResult?.modalName === modalName) {
      navigation.setParams({ modalResult: undefined });
      handleResult(modalResult.value);
    }
  }, [modalName, modalResult, navigation]);

  return params =>
    navigation.navigate(modalName, { ...params, openerKey: route.key });
}

/** Returns a function that closes this modal and hands `value` to its opener. */
export function useCloseModal() {
  const navigation = useNavigation();
  const route = useRoute();

  return value => {
    // Once the modal has closed, going back would close the screen under it.
    if (!navigation.isFocused()) {
      return;
    }
    navigation.goBack();
    const openerKey = route.params?.openerKey;
    if (openerKey) {
      navigation.dispatch({
        ...CommonActions.setParams({
          modalResult: { modalName: route.name, value },
        }),
        source: openerKey,
      });
    }
  };
}
