import { AxiosError } from 'axios';

const RESOURCE_ID_PATTERN = /(?<=^\/(?:shifts|trips)\/)[^/]+/;

export const cloneJson = (value) => JSON.parse(JSON.stringify(value));

function parseBody(data) {
  if (data === undefined) return undefined;
  return typeof data === 'string' ? JSON.parse(data) : Object.fromEntries(data.entries());
}

function parseRequest({ method, url, params = {}, data, headers, timeout }) {
  return {
    route: `${method.toUpperCase()} ${url.replace(RESOURCE_ID_PATTERN, '{id}')}`,
    url,
    resourceId: url.match(RESOURCE_ID_PATTERN)?.[0],
    params,
    body: parseBody(data),
    accessToken: headers.Authorization?.replace('Bearer ', ''),
    timeoutMs: timeout,
  };
}

/** An axios adapter in front of `handleRequest`, with fault injection. A route is like 'POST /trips/{id}/events'. */
export function createFakeHttp({ handleRequest, isReachable }) {
  const requests = [];
  const interceptors = [];

  /** `intercept(getResponse)` returns the response to the next request on `route`, or null for none. */
  function interceptNextRequest(route, intercept) {
    interceptors.push({ route, intercept });
  }

  function deliverRequest(request) {
    requests.push(request);
    const getResponse = () => cloneJson(handleRequest(request));
    const index = interceptors.findIndex(({ route }) => route === request.route);
    return index === -1 ? getResponse() : interceptors.splice(index, 1)[0].intercept(getResponse);
  }

  async function httpAdapter(config) {
    const response = isReachable() ? await deliverRequest(parseRequest(config)) : null;
    if (response === null) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (response.status >= 400) throw new AxiosError('Request failed', undefined, config, null, response);
    return response;
  }

  /** The server handles the request at once. The returned function releases its response. */
  function holdNextResponse(route) {
    const { promise, resolve } = Promise.withResolvers();
    interceptNextRequest(route, async (getResponse) => {
      const response = getResponse();
      await promise;
      return response;
    });
    return resolve;
  }

  return {
    httpAdapter,
    requests,
    getRequests: (route) => requests.filter((request) => request.route === route),
    interceptNextRequest,
    holdNextResponse,
    dropNextRequest: (route) => interceptNextRequest(route, () => null),
    dropNextResponse: (route) =>
      interceptNextRequest(route, (getResponse) => {
        getResponse();
        return null;
      }),
    /** Without `code` the body is a proxy's error page. */
    refuseNextRequest: (route, status, code) =>
      interceptNextRequest(route, () => ({ status, data: code ? { code, message: code } : '<html></html>' })),
  };
}
