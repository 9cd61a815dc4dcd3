import axios, { type AxiosResponse, isAxiosError, isCancel } from 'axios';
import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';
import { clamp, mapValues } from 'es-toolkit';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import type { z } from 'zod';
import { UpstreamError } from './upstream-error.js';

export const USER_AGENT = 'Rampside/1.0';
const MAX_REDIRECT_COUNT = 3;
const gunzipAsync = promisify(gunzip);

interface UpstreamLimits {
  /** For the whole exchange, body included. */
  timeoutMs: number;
  /** Applies to the body both before and after decompression. */
  maxBytes: number;
}

interface UpstreamRequest {
  headers?: Record<string, string>;
  /** Makes the request a form-encoded POST. */
  form?: Record<string, string>;
  /** Statuses outside 2xx that are answers and not failures, such as 404. */
  allowedStatuses?: number[];
}

export interface UpstreamResponse {
  status: number;
  headers: Record<string, string | undefined>;
  body: Buffer;
}

/** The HTTP client of every adapter. Each method rejects with `UpstreamError` only. */
export class UpstreamClient {
  constructor(private readonly limits: UpstreamLimits) {}

  async fetchResponse(url: string, request: UpstreamRequest = {}): Promise<UpstreamResponse> {
    const response = await this.fetchEncoded(url, request);
    const isCompressed = response.headers['content-encoding'] === 'gzip' && response.body.length > 0;
    return isCompressed ? { ...response, body: await this.decompress(response.body) } : response;
  }

  async fetchJson<Value>(url: string, schema: z.ZodType<Value>, request: UpstreamRequest = {}): Promise<Value> {
    return parseJsonBody(await this.fetchResponse(url, request), schema);
  }

  /** Downloads a `.gz` file and returns its content. */
  async fetchGzipFile(url: string): Promise<Buffer> {
    const { body } = await this.fetchEncoded(url, { headers: { 'Accept-Encoding': 'identity' } });
    return this.decompress(body);
  }

  private async fetchEncoded(url: string, request: UpstreamRequest): Promise<UpstreamResponse> {
    const response = await this.sendRequest(url, request);
    const { status } = response;
    const headers = mapValues(response.headers, String);
    if (status >= 300 && !request.allowedStatuses?.includes(status)) {
      throw new UpstreamError(`HTTP ${status}`, { status, retryAfterMs: parseRetryAfterMs(headers['retry-after']) });
    }
    return { status, headers, body: response.data };
  }

  private async sendRequest(url: string, { headers = {}, form }: UpstreamRequest): Promise<AxiosResponse<Buffer>> {
    try {
      return await axios.request<Buffer>({
        url,
        method: form ? 'POST' : 'GET',
        data: form && new URLSearchParams(form),
        headers: { 'User-Agent': USER_AGENT, 'Accept-Encoding': 'gzip', ...headers },
        sensitiveHeaders: ['X-API-Key'],
        signal: AbortSignal.timeout(this.limits.timeoutMs),
        maxContentLength: this.limits.maxBytes,
        maxRedirects: MAX_REDIRECT_COUNT,
        responseType: 'arraybuffer',
        // The library's decompression accepts a truncated stream, which would pass half a report as a whole one.
        decompress: false,
        validateStatus: null,
        proxy: false,
      });
    } catch (error) {
      if (isCancel(error)) throw new UpstreamError(`no complete reply within ${this.limits.timeoutMs} ms`);
      throw new UpstreamError(`request failed (${isAxiosError(error) ? error.code : 'invalid request'})`);
    }
  }

  private async decompress(body: Buffer): Promise<Buffer> {
    try {
      return await gunzipAsync(body, { maxOutputLength: this.limits.maxBytes });
    } catch {
      throw new UpstreamError(`body is not complete gzip of at most ${this.limits.maxBytes} bytes`);
    }
  }
}

export function parseJsonBody<Value>({ body }: UpstreamResponse, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(body.toString()));
  } catch {
    throw new UpstreamError('body is not JSON of the expected shape');
  }
}

/** `header` holds either seconds or an HTTP date. */
function parseRetryAfterMs(header: string | undefined): number | null {
  if (!header) return null;
  const delayMs = /^\d+$/.test(header) ? Number(header) * millisecondsInSecond : Date.parse(header) - Date.now();
  return Number.isNaN(delayMs) ? null : clamp(delayMs, 0, millisecondsInDay);
}
