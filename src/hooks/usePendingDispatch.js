import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';

/** Returns `[dispatch, isPending]`, where `isPending` holds while a thunk given to it runs. */
export function usePendingDispatch() {
  const dispatch = useDispatch();
  const [pendingCount, setPendingCount] = useState(0);

  const dispatchThunk = useCallback(
    async thunk => {
      setPendingCount(count => count + 1);
      try {
        return await dispatch(thunk);
      } finally {
        setPendingCount(count => count - 1);
      }
    },
    [dispatch],
  );

  return [dispatchThunk, pendingCount > 0];
}
