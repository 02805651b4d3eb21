import { AxiosError } from 'axios';

import { httpClient } from '@/src/api/client';

const handlers = new Map();

/** A non-2xx response, or no response at all when `status` is null. */
class Failure {
  constructor(status, data, axiosCode = undefined) {
    this.status = status;
    this.data = data;
    this.axiosCode = axiosCode;
  }
}

/** An error response in the server's envelope. `attr` names the field that it belongs to. */
export function buildErrorResponse(status, detail, { code = 'invalid', attr = null } = {}) {
  return new Failure(status, { type: 'client_error', errors: [{ code, detail, attr }] });
}

export function buildNetworkFailure() {
  return new Failure(null, undefined);
}

export function buildTimeoutFailure() {
  return new Failure(null, undefined, AxiosError.ECONNABORTED);
}

export const fakeServer = {
  /** Every request so far, as `{route, query, body, headers, timeout}`. */
  requests: [],

  /**
   * Registers the response for a route such as "GET /members", replacing any earlier one.
   * `response` is a body, a failure, or a function (possibly async) from the request to either.
   */
  on(route, response = undefined) {
    handlers.set(route, typeof response === 'function' ? response : () => response);
  },

  hasResponse(route) {
    return handlers.has(route);
  },

  getRequests(route) {
    return this.requests.filter((request) => request.route === route);
  },

  reset() {
    handlers.clear();
    this.requests = [];
  },
};

httpClient.defaults.adapter = async (config) => {
  const request = {
    route: `${config.method.toUpperCase()} ${config.url}`,
    query: config.params,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    headers: config.headers,
    timeout: config.timeout,
  };
  fakeServer.requests.push(request);

  const handler = handlers.get(request.route);
  const result = handler
    ? await handler(request)
    : buildErrorResponse(404, `No fake response is registered for ${request.route}.`);
  if (!(result instanceof Failure)) return { status: 200, data: result, headers: {}, config };

  const response = result.status === null ? undefined : { ...result, headers: {}, config };
  throw new AxiosError('Request failed', result.axiosCode, config, undefined, response);
};
