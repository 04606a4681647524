import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { advanceTime } from '../../../test/startStore';
import { ServicesContext } from '../../services/ServicesContext';

export function runEffects(durationMs) {
  return act(() => advanceTime(durationMs));
}

/** Renders `useHook` on the store of `phone`, from `startStore`. */
export function renderStoreHook(phone, useHook, initialProps) {
  return renderHook(useHook, {
    initialProps,
    wrapper: ({ children }) => (
      <ServicesContext value={phone.services}>
        <Provider store={phone.getStore()}>{children}</Provider>
      </ServicesContext>
    ),
  });
}
