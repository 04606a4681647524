import { createFakeServices } from '../dev/fakes/createFakeServices';
import { createFakeApi } from './createFakeApi';
import { buildDefaultRoutes } from './defaultRoutes';
import { buildUser } from './fixtures';
import { mountApp } from './mountApp';

/**
 * Renders the app on fake services and canned responses. `routes` adds to the
 * default responses, and `services` replaces individual fakes.
 */
export async function renderApp({ signedInAs, routes = {}, services } = {}) {
  const api = createFakeApi(buildDefaultRoutes(signedInAs ?? buildUser()));
  Object.entries(routes).forEach(([route, handler]) => api.on(route, handler));

  const phone = await mountApp(
    createFakeServices({ httpAdapter: api.adapter, ...services }),
  );
  if (signedInAs) {
    await phone.signIn(signedInAs);
  }
  return Object.assign(phone, { api });
}
