export function createFakeConnectivity() {
  const listeners = new Set();
  let isOnline = true;

  function notifyListeners() {
    listeners.forEach(listener => listener(isOnline));
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    async refresh() {
      notifyListeners();
    },
    isOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
      notifyListeners();
    },
  };
}
