/** Calls `listener` with each new result of `select`. Returns a function that unsubscribes. */
export function watchState(store, select, listener) {
  let value = select(store.getState());
  return store.subscribe(() => {
    const nextValue = select(store.getState());
    if (nextValue !== value) {
      value = nextValue;
      listener(value);
    }
  });
}

/** Resolves once `isReady` holds for the state, or after `timeoutMs`. */
export function waitForState(store, isReady, timeoutMs) {
  return new Promise(resolve => {
    const timer = setTimeout(finish, timeoutMs);
    const unsubscribe = store.subscribe(checkState);

    function finish() {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }

    function checkState() {
      if (isReady(store.getState())) {
        finish();
      }
    }

    checkState();
  });
}
