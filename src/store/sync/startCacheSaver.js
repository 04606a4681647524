const SAVE_DELAY_MS = 1000;

/** Writes the cache shortly after it changes. Returns a function that writes it once more and stops. */
export function startCacheSaver(store, persistor) {
  let saveTimer = null;

  function saveCache() {
    clearTimeout(saveTimer);
    saveTimer = null;
    persistor.save();
  }

  const unsubscribe = store.subscribe(() => {
    if (saveTimer === null && persistor.hasChanges()) {
      saveTimer = setTimeout(saveCache, SAVE_DELAY_MS);
    }
  });

  return () => {
    unsubscribe();
    saveCache();
  };
}
