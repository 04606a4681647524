import NetInfo from '@react-native-community/netinfo';

/** Reports whether the API at `apiBaseUrl`, rather than the internet, answers. */
export function createConnectivity(apiBaseUrl) {
  const listeners = new Set();

  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/healthz`,
    reachabilityMethod: 'GET',
    useNativeReachability: false,
    async reachabilityTest(response) {
      const isReachable = response.status === 204;
      // Android reports `false` on a network that it could not validate, and
      // NetInfo corrects that only when the probe's own result changes.
      if (isReachable) {
        listeners.forEach(listener => listener(true));
      }
      return isReachable;
    },
  });

  function subscribe(listener) {
    let lastIsOnline;

    function notifyOnChange(isOnline) {
      // A value other than a boolean means that a probe is in progress.
      if (typeof isOnline === 'boolean' && isOnline !== lastIsOnline) {
        lastIsOnline = isOnline;
        listener(isOnline);
      }
    }

    listeners.add(notifyOnChange);
    const unsubscribe = NetInfo.addEventListener(state =>
      notifyOnChange(state.isInternetReachable),
    );
    return () => {
      listeners.delete(notifyOnChange);
      unsubscribe();
    };
  }

  return { subscribe, refresh: NetInfo.refresh };
}
