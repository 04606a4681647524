import axios from 'axios/dist/node/axios.cjs';

/** Creates a client whose methods return the response body, or throw. */
export function createApiClient(baseUrl, token) {
  async function sendRequest(method, url, data) {
    const response = await axios({
      baseURL: baseUrl,
      method,
      url,
      data,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      adapter: 'http',
      proxy: false,
      validateStatus: null,
    });
    if (response.status >= 400) {
      throw new Error(
        `${method} ${url} returned ${response.status}: ${JSON.stringify(response.data)}`,
      );
    }
    return response.data;
  }

  return {
    get: url => sendRequest('GET', url),
    post: (url, body) => sendRequest('POST', url, body),
    put: (url, body) => sendRequest('PUT', url, body),
    patch: (url, body) => sendRequest('PATCH', url, body),
    delete: url => sendRequest('DELETE', url),
  };
}
