import nodeAxios from 'axios/dist/node/axios.cjs';
import { WebSocket } from 'ws';
import { createFakeConnectivity } from '../../dev/fakes/connectivity';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createNetworkError } from '../../test/createFakeApi';

// React Native's XMLHttpRequest is a mock under Jest, so requests use Node's.
const sendWithNode = nodeAxios.getAdapter('http');

function createHttpAdapter(connectivity) {
  return async function sendRequest(config) {
    if (!connectivity.isOnline()) {
      throw Object.assign(createNetworkError(), { config });
    }
    return sendWithNode({ ...config, proxy: false });
  };
}

function createWebSocketClass(connectivity) {
  return class SwitchableWebSocket extends WebSocket {
    constructor(url) {
      super(url);
      // Unlike a phone's WebSocket, `ws` throws an error that has no listener.
      this.on('error', () => {});
      const unsubscribe = connectivity.subscribe(isOnline => {
        if (!isOnline) {
          this.terminate();
        }
      });
      this.on('close', unsubscribe);
    }
  };
}

/**
 * Creates fake device services with real HTTP and WebSocket connections to
 * `server`. `connectivity.setOnline(false)` cuts both.
 */
export function createNodeServices(server, overrides) {
  const connectivity = createFakeConnectivity();
  return createFakeServices({
    apiBaseUrl: server.baseUrl,
    connectivity,
    httpAdapter: createHttpAdapter(connectivity),
    WebSocket: createWebSocketClass(connectivity),
    ...overrides,
  });
}
