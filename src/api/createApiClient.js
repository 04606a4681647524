import { create as createAxios, isAxiosError } from 'axios';

import { ApiError } from './errors';

const REQUEST_TIMEOUT_MS = 10_000;
const REQUEST_ID_HEADER = 'x-tillbook-request-id';
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** Omits empty values, and joins arrays with commas. */
export function toQueryParams(params = {}) {
  return Object.fromEntries(
    Object.entries(params)
      .map(([name, value]) => [
        name,
        Array.isArray(value) ? value.join(',') : value,
      ])
      .filter(([, value]) => (value ?? '') !== ''),
  );
}

// A captive portal or a proxy can answer with any status, including 200.
function isApiResponse({ status, headers, data }) {
  const hasExpectedBody =
    [202, 204, 304].includes(status) ||
    (typeof data === 'object' && data !== null);
  return Boolean(headers[REQUEST_ID_HEADER]) && hasExpectedBody;
}

function findResponseError(response) {
  const { status, data } = response;
  if (status === 413) {
    // A reverse proxy enforces its own body limit, and no retry can succeed.
    return new ApiError({ code: 'too_large', status });
  }
  if (!isApiResponse(response)) {
    return new ApiError({
      code: 'unreachable',
      message: `The response with status ${status} is not from this API.`,
    });
  }
  return status >= 400 ? new ApiError({ ...data, status }) : null;
}

function toTransportError(cause) {
  if (!isAxiosError(cause)) {
    return cause;
  }
  const code = TIMEOUT_CODES.includes(cause.code) ? 'timeout' : 'unreachable';
  return new ApiError({ code, message: cause.message });
}

/**
 * Creates the HTTP client. Its requests reject with an ApiError.
 * `onUnauthorized` receives a 401 to a request that carried the token.
 */
export function createApiClient(
  { apiBaseUrl, appVersion, httpAdapter },
  { onUnauthorized, onUpdateRequired } = {},
) {
  const http = createAxios({
    baseURL: apiBaseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: httpAdapter,
    headers: { 'X-App-Version': appVersion },
    validateStatus: null,
  });
  let token = null;
  const activeControllers = new Set();

  async function sendRequest(config) {
    const controller = new AbortController();
    activeControllers.add(controller);
    const { response, error } = await http
      .request({
        signal: controller.signal,
        ...config,
        params: toQueryParams(config.params),
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...config.headers,
        },
      })
      .then(
        result => ({ response: result, error: findResponseError(result) }),
        cause => ({ error: toTransportError(cause) }),
      );
    activeControllers.delete(controller);

    if (controller.signal.aborted) {
      throw new ApiError({ code: 'session_changed' });
    }
    if (error?.status === 401 && token) {
      onUnauthorized?.(error);
    }
    if (error?.status === 426) {
      onUpdateRequired?.();
    }
    if (error) {
      throw error;
    }
    return response;
  }

  return {
    getUrl: (url, params) =>
      http.getUri({ url, params: toQueryParams(params) }),
    getRelativeUrl: (url, params) =>
      http.getUri({ url, params: toQueryParams(params), baseURL: '' }),
    getToken: () => token,

    /** Starts a session. Requests of the previous one reject with `session_changed`. */
    setToken(nextToken) {
      token = nextToken;
      activeControllers.forEach(controller => controller.abort());
    },

    /** Sends an axios request, and returns the response body, or null without one. */
    async request(config) {
      const response = await sendRequest(config);
      return response.data || null;
    },

    /** Returns `{data, etag}`, or null if `etag` is still current. */
    async getIfChanged(url, { etag, ...config } = {}) {
      const headers = {
        ...config.headers,
        ...(etag && { 'If-None-Match': etag }),
      };
      const response = await sendRequest({ ...config, url, headers });
      return response.status === 304
        ? null
        : { data: response.data, etag: response.headers.etag };
    },
  };
}
