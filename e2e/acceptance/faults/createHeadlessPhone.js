import { setTimeout as delay } from 'node:timers/promises';

import { createStore } from '../../../src/store/createStore';
import { authenticate } from '../../../src/store/session/sessionThunks';
import { selectEntries } from '../../../src/store/slices/queueSlice';
import { selectSession } from '../../../src/store/slices/sessionSlice';
import { fullRefreshStarted } from '../../../src/store/slices/syncSlice';
import { saveCache, startSync } from '../../../src/store/sync/lifecycleThunks';
import { watchState } from '../../../src/store/watchState';
import { createNodeServices } from '../createNodeServices';

const STORAGE_WRITES = ['setItem', 'multiSet', 'removeItem', 'multiRemove'];
const POLL_INTERVAL_MS = 1;

class TerminatedError extends Error {}

function waitForever() {
  return new Promise(() => {});
}

/** Ends the delay after each failed attempt, as a return to the foreground does. */
function skipBackoff(store) {
  watchState(
    store,
    state => selectEntries(state).findLast(entry => entry.error)?.error,
    error => error && store.dispatch(fullRefreshStarted()),
  );
}

/**
 * Runs the app's real store against `server`, without a UI, in a simulated
 * process that can be terminated. A terminated process can reach neither
 * storage nor the network again.
 *
 * `chooseFault(config)` returns a function from networkFaults for a queued request, or nothing.
 * `chooseTermination()` returns 'before', 'after' or nothing for a storage write.
 */
export function createHeadlessPhone(
  server,
  { user, chooseFault = () => {}, chooseTermination = () => {} },
) {
  const services = createNodeServices(server);
  let app = null;

  function launchApp() {
    let isAlive = true;
    let notifyTermination;

    function guardWrite(write) {
      return async (...args) => {
        const moment = isAlive ? chooseTermination() : 'before';
        if (moment !== 'before') {
          await write(...args);
        }
        if (moment) {
          launched.terminate();
          await waitForever();
        }
      };
    }

    function sendRequest(config) {
      if (!isAlive) {
        return waitForever();
      }
      const fault = config.headers['Idempotency-Key'] && chooseFault(config);
      return fault
        ? fault(config, services.httpAdapter)
        : services.httpAdapter(config);
    }

    const storage = { ...services.storage };
    STORAGE_WRITES.forEach(name => (storage[name] = guardWrite(storage[name])));
    const store = createStore({
      ...services,
      storage,
      httpAdapter: sendRequest,
      tokenStorage: {
        ...services.tokenStorage,
        setToken: guardWrite(services.tokenStorage.setToken),
        deleteToken: guardWrite(services.tokenStorage.deleteToken),
      },
    });
    const stopSync = store.dispatch(startSync());
    skipBackoff(store);
    const launched = {
      store,
      termination: new Promise(resolve => (notifyTermination = resolve)),
      terminate() {
        if (isAlive) {
          isAlive = false;
          app = null;
          stopSync();
          notifyTermination();
        }
      },
    };
    return launched;
  }

  /** Dispatches `thunk`, and rejects with TerminatedError if the process ends first. */
  function run(thunk) {
    if (!app) {
      return Promise.reject(new TerminatedError());
    }
    const { store, termination } = app;
    return new Promise((resolve, reject) => {
      termination.then(() => reject(new TerminatedError()));
      Promise.resolve(store.dispatch(thunk)).then(resolve, reject);
    });
  }

  /** Does what a user would to keep the app going: starts it, and signs in. */
  async function keepRunning() {
    app ??= launchApp();
    if (selectSession(app.store.getState()).status === 'signedOut') {
      services.connectivity.setOnline(true);
      const { email, password } = user;
      await run(authenticate('/auth/login', { email, password }));
    }
  }

  /** Keeps the app going until it is signed in and `isReady` holds for its state. */
  async function waitUntil(isReady) {
    const isDone = state =>
      state && selectSession(state).status === 'signedIn' && isReady(state);
    while (!isDone(app?.store.getState())) {
      await keepRunning().catch(ignoreTermination);
      await delay(POLL_INTERVAL_MS);
    }
  }

  return {
    services,
    run,
    waitUntil,
    saveCache: () => run(saveCache()).catch(ignoreTermination),
    getState: () => app?.store.getState(),
    terminate: () => app?.terminate(),
  };
}

export function ignoreTermination(error) {
  if (!(error instanceof TerminatedError)) {
    throw error;
  }
}
