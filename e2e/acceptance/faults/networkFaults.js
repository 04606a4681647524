import { AxiosHeaders } from 'axios';

import {
  createFakeApi,
  createNetworkError,
  reply,
} from '../../../test/createFakeApi';

/** Each fault takes a request's axios `config` and the adapter `send` that reaches the server. */
export const networkFaults = {
  async dropRequest() {
    throw createNetworkError();
  },

  async dropResponse(config, send) {
    await send(config);
    throw createNetworkError();
  },

  async duplicateRequest(config, send) {
    const copy = { ...config, headers: new AxiosHeaders(config.headers) };
    const [response] = await Promise.all([send(config), send(copy)]);
    return response;
  },

  async returnCaptivePortal(config) {
    const headers = new AxiosHeaders({ 'content-type': 'text/html' });
    return { config, status: 200, headers, data: '<h1>Accept the terms</h1>' };
  },

  expireSession(config) {
    const refusal = reply(401, { code: 'unauthenticated' });
    return createFakeApi({ 'POST /:path': refusal }).adapter(config);
  },
};
