import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { createApiClient, type ApiClient } from '@/services/api/apiClient';

export class TestResponse {
  constructor(
    readonly status: number,
    readonly body: unknown = null,
    readonly headers: Record<string, string> = {},
  ) {}
}

/**
 * Replies by "METHOD /path". A reply is a body, a `TestResponse`, or a function of the request that returns either.
 * A request without a route fails as it does offline. Routes can be changed during a test.
 */
export type TestRoutes = Record<string, unknown>;

export function createTestApi(routes: TestRoutes = {}): ApiClient & { requests: InternalAxiosRequestConfig[] } {
  const requests: InternalAxiosRequestConfig[] = [];
  const api = createApiClient({
    adapter: async (config) => {
      requests.push(config);
      const route = routes[`${config.method?.toUpperCase()} ${config.url}`];
      if (route === undefined) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      const reply: unknown = typeof route === 'function' ? await route(config) : route;
      const { status, body, headers } = reply instanceof TestResponse ? reply : new TestResponse(200, reply);
      return { status, statusText: '', data: body, headers, config };
    },
  });
  return { ...api, requests };
}
