import { create as createAxios, type AxiosRequestConfig, type AxiosResponse, type CreateAxiosDefaults } from 'axios';
import type { z } from 'zod';
import { SECOND_MS } from '@/lib/format/time';
import { createClockSynchronizer } from './clockSynchronizer';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** `offline`: no response within the timeout. `refused`: an error status, or a body that fails its schema. */
export type ApiFailure = 'offline' | 'refused';

export class ApiError extends Error {
  readonly failure: ApiFailure;
  /** The HTTP status, or null without a response. */
  readonly status: number | null;
  readonly body: unknown;

  constructor(message: string, response: AxiosResponse | null, cause?: unknown) {
    super(message, { cause });
    this.failure = response ? 'refused' : 'offline';
    this.status = response?.status ?? null;
    this.body = response?.data;
  }
}

export interface ApiClient {
  /** Resolves with the validated body, or rejects with an `ApiError`. */
  request: <Body>(schema: z.ZodType<Body>, config: AxiosRequestConfig) => Promise<Body>;
}

export function createApiClient(defaults: Pick<CreateAxiosDefaults, 'baseURL' | 'adapter'>): ApiClient {
  const http = createAxios({ ...defaults, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });
  const synchronizeClock = createClockSynchronizer(http);
  return {
    request: async (schema, config) => {
      const startedAtMs = Date.now();
      const response = await http.request(config).catch((cause: unknown) => {
        throw new ApiError(`${config.url} received no response`, null, cause);
      });
      if (response.status >= 300) throw new ApiError(`${config.url} returned status ${response.status}`, response);

      const result = schema.safeParse(response.data);
      if (!result.success)
        throw new ApiError(`${config.url} returned a body that fails its schema`, response, result.error);

      await synchronizeClock(response, startedAtMs);
      return result.data;
    },
  };
}

/** Classifies a query's error for display; null when there is none. */
export function getApiFailure(error: unknown): ApiFailure | null {
  if (error === null || error === undefined) return null;
  return error instanceof ApiError ? error.failure : 'refused';
}
