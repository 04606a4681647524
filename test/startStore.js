import { createFakeServices } from '../dev/fakes/createFakeServices';
import { selectRecord } from '../src/store/cache/recordSelectors';
import { createStore } from '../src/store/createStore';
import { saveRecord } from '../src/store/queue/writeThunks';
import { authenticate } from '../src/store/session/sessionThunks';
import { selectEntries } from '../src/store/slices/queueSlice';
import {
  saveCache,
  startSync,
  syncNow,
} from '../src/store/sync/lifecycleThunks';
import { createDeferred } from './createDeferred';
import { createFakeApi } from './createFakeApi';
import { buildDefaultRoutes } from './defaultRoutes';
import {
  buildCollection,
  buildDealer,
  buildOrder,
  buildPage,
  buildProduct,
  buildUser,
} from './fixtures';

export const dealer = buildDealer();
export const product = buildProduct();

export const MINUTE_MS = 60_000;

export function buildOrderInput(overrides) {
  return {
    dealerId: dealer.id,
    lines: [{ productId: product.id, qty: 10, unitPrice: product.unitPrice }],
    shouldSubmit: true,
    ...overrides,
  };
}

/** The canned response to saving an order. */
export function acceptOrder({ body, params }) {
  return buildOrder({
    id: params.id ?? body.id,
    status: body.shouldSubmit ? 'submitted' : 'draft',
    note: body.note,
  });
}

/** Runs everything that is due within `durationMs` of fake time. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts the store without a UI, signed in, on canned responses and fake timers. */
export async function startStore({
  user = buildUser(),
  routes,
  services: serviceOverrides,
} = {}) {
  jest.useFakeTimers();
  const api = createFakeApi({
    ...buildDefaultRoutes(user),
    'GET /dealers': buildPage([dealer]),
    'GET /products': buildPage([product]),
    'POST /orders': acceptOrder,
    'PUT /orders/:id': acceptOrder,
    'POST /collections': ({ body }) => buildCollection(body),
    ...routes,
  });
  const services = createFakeServices({
    httpAdapter: api.adapter,
    ...serviceOverrides,
  });
  let store;
  let stopSync;

  function launch() {
    store = createStore(services);
    stopSync = store.dispatch(startSync());
    return advanceTime();
  }

  const phone = {
    api,
    services,
    getStore: () => store,
    select: (selector, ...args) => selector(store.getState(), ...args),
    getEntries: () => phone.select(selectEntries),
    getOrder: id => phone.select(selectRecord, 'order', id),

    /** Dispatches `thunk`, and runs the work that it starts. */
    async run(thunk, durationMs) {
      const result = Promise.resolve(store.dispatch(thunk));
      await Promise.allSettled([result, advanceTime(durationMs)]);
      await advanceTime();
      return result;
    },

    saveOrder: (id, overrides) =>
      phone.run(
        saveRecord({
          entityType: 'order',
          id,
          input: buildOrderInput(overrides),
        }),
      ),

    saveCollection(id, overrides) {
      const input = {
        dealerId: dealer.id,
        amount: 5000,
        mode: 'cash',
        collectedOn: '2026-03-09',
        ...overrides,
      };
      return phone.run(saveRecord({ entityType: 'collection', id, input }));
    },

    signIn(profile) {
      api.on('POST /auth/login', { token: profile.email, user: profile });
      api.on('GET /me', profile);
      return phone.run(authenticate('/auth/login', { email: profile.email }));
    },

    /** Starts a refresh, and returns a function that answers its request to `route`. */
    async startSlowRefresh(route) {
      const response = createDeferred();
      api.on(route, () => response.promise);
      store.dispatch(syncNow());
      await advanceTime();
      return body => {
        response.resolve(body);
        return advanceTime();
      };
    },

    getSocket: () => services.WebSocket.instances.at(-1),

    emitEvent(event) {
      phone.getSocket().emitMessage(event);
      return advanceTime();
    },

    setOnline(isOnline) {
      services.connectivity.setOnline(isOnline);
      return advanceTime();
    },

    async restart() {
      await phone.run(saveCache());
      stopSync();
      await launch();
    },
  };
  await launch();
  await phone.signIn(user);
  return phone;
}
