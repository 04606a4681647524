import { AxiosError, AxiosHeaders } from 'axios';

class Reply {
  constructor(status, body, headers) {
    Object.assign(this, { status, body, headers });
  }
}

/** A response with a status other than 200, or with extra headers. */
export function reply(status, body, headers = {}) {
  return new Reply(status, body, headers);
}

export function createNetworkError() {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

export function createTimeoutError() {
  return new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);
}

/** Returns the path parameters, or null if `route` does not match. */
function matchRoute(route, { method, path }) {
  const pattern = route.replace(/\/:(\w+)/g, '/(?<$1>[^/]+)');
  const match = new RegExp(`^${pattern}$`).exec(`${method} ${path}`);
  return match && { ...match.groups };
}

function parseRequest(config) {
  const url = new URL(config.url, config.baseURL);
  return {
    method: config.method.toUpperCase(),
    path: url.pathname,
    query: { ...Object.fromEntries(url.searchParams), ...config.params },
    body:
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    headers: config.headers,
    timeout: config.timeout,
    onUploadProgress: config.onUploadProgress,
  };
}

function buildResponse(config, result) {
  const { status, body, headers } =
    result instanceof Reply
      ? result
      : reply(result === undefined ? 204 : 200, result);
  return {
    config,
    status,
    data: JSON.stringify(body) ?? '',
    headers: new AxiosHeaders({
      'content-type': 'application/json',
      'x-tillbook-request-id': 'test-request',
      ...headers,
    }),
  };
}

/**
 * Creates an axios adapter with canned responses. A route is a method and a
 * path, such as `GET /orders/:id`. Its value is a body, a `reply`, an error, or
 * a function of the request that returns one. The newest matching route wins.
 */
export function createFakeApi(initialRoutes = {}) {
  const routes = Object.entries(initialRoutes);
  const requests = [];

  function handleRequest(request) {
    const entry = routes.findLast(([route]) => matchRoute(route, request));
    if (!entry) {
      return reply(404, { code: 'not_found', message: 'No canned response' });
    }
    const [route, handler] = entry;
    return typeof handler === 'function'
      ? handler({ ...request, params: matchRoute(route, request) })
      : handler;
  }

  async function adapter(config) {
    const request = parseRequest(config);
    requests.push(request);
    const result = await handleRequest(request);
    if (result instanceof Error) {
      throw Object.assign(result, { config });
    }
    const response = buildResponse(config, result);
    if (config.validateStatus && !config.validateStatus(response.status)) {
      throw new AxiosError(
        `Request failed with status code ${response.status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        {},
        response,
      );
    }
    return response;
  }

  return {
    adapter,
    on: (route, handler) => routes.push([route, handler]),
    getRequests: route =>
      requests.filter(request => matchRoute(route, request)),
  };
}
