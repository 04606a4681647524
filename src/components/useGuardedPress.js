import { useRef, useState } from 'react';

/** Wraps `onPress` so that presses are ignored until the promise it returned has settled. */
export function useGuardedPress(onPress) {
  const [isPending, setIsPending] = useState(false);
  // State updates after the next render, which is too late for two presses in one frame.
  const isPendingRef = useRef(false);

  async function handlePress() {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (typeof result?.then !== 'function') {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending, handlePress };
}
