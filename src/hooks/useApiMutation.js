import { useCallback } from 'react';

import { sendMutation } from '../store/requestThunks';
import { usePendingDispatch } from './usePendingDispatch';

/** Sends a write that is never queued. `mutate` takes an axios config and returns the response body. */
export function useApiMutation() {
  const [dispatch, isPending] = usePendingDispatch();
  return {
    isPending,
    mutate: useCallback(config => dispatch(sendMutation(config)), [dispatch]),
  };
}
