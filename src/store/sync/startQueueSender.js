import { getBackoffDelay } from '../../utils/concurrency';
import { selectSendableEntry, sendNextEntry } from '../queue/sendThunks';
import { selectFailedCount, selectNextPosition } from '../slices/queueSlice';
import { selectRefreshCount } from '../slices/syncSlice';
import { watchState } from '../watchState';

// A reconnect, a return to the foreground, a new save or a suspended entry ends the backoff early.
function selectRetryTrigger(state) {
  const failedCount = selectFailedCount(state);
  return `${selectRefreshCount(state)}:${selectNextPosition(state)}:${failedCount}`;
}

/** Sends the entries of `kind` one at a time, whenever there are any. Returns a function that stops it. */
export function startQueueSender(store, kind) {
  let isStopped = false;
  let isSending = false;
  let failureCount = 0;
  let backoffTimer = null;

  async function sendEntries() {
    const isWaiting = isStopped || isSending || backoffTimer !== null;
    if (isWaiting || !selectSendableEntry(store.getState(), kind)) {
      return;
    }
    isSending = true;
    const trigger = selectRetryTrigger(store.getState());
    // A rejection means that storage failed, which leaves the entry as it was.
    const shouldRetry = await store
      .dispatch(sendNextEntry(kind))
      .catch(() => true);
    isSending = false;

    failureCount = shouldRetry ? failureCount + 1 : 0;
    const isTriggered = trigger !== selectRetryTrigger(store.getState());
    if (shouldRetry && !isTriggered && !isStopped) {
      backoffTimer = setTimeout(endBackoff, getBackoffDelay(failureCount));
    }
    sendEntries();
  }

  function endBackoff() {
    clearTimeout(backoffTimer);
    backoffTimer = null;
    sendEntries();
  }

  const unsubscribers = [
    store.subscribe(sendEntries),
    watchState(store, selectRetryTrigger, endBackoff),
  ];
  return () => {
    isStopped = true;
    clearTimeout(backoffTimer);
    unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}
