import { getBackoffDelay } from '../../utils/concurrency';

const READY_TIMEOUT_MS = 10_000;
// The server sends an event at least every 30 s. A connection that a network
// change has cut never closes by itself, so silence is the only sign.
const SILENCE_TIMEOUT_MS = 75_000;

/**
 * Keeps an authenticated WebSocket to `url` open, reconnecting with backoff.
 * Returns a function that closes it for good.
 */
export function openSocket({
  WebSocket,
  url,
  getAuthentication,
  onEvent,
  onClose,
}) {
  let socket = null;
  let timer = null;
  let failureCount = 0;

  function setTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function disconnect() {
    clearTimeout(timer);
    if (socket) {
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
      socket = null;
    }
  }

  function scheduleReconnect() {
    disconnect();
    failureCount += 1;
    setTimer(connect, getBackoffDelay(failureCount));
  }

  function connect() {
    socket = new WebSocket(url);
    setTimer(scheduleReconnect, READY_TIMEOUT_MS);
    socket.onopen = () => socket.send(JSON.stringify(getAuthentication()));
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      setTimer(scheduleReconnect, SILENCE_TIMEOUT_MS);
      onEvent(JSON.parse(data));
    };
    socket.onclose = ({ code }) => {
      scheduleReconnect();
      onClose(code);
    };
  }

  connect();
  return disconnect;
}
