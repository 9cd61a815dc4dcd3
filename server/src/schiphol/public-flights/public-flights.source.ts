import { HttpStatus } from '@nestjs/common';
import { millisecondsInMinute } from 'date-fns/constants';
import { setTimeout } from 'node:timers/promises';
import { z } from 'zod';
import { parseJsonBody, UpstreamClient, type UpstreamResponse } from '../../upstream/upstream-client.js';
import { UpstreamError } from '../../upstream/upstream-error.js';
import { formatAmsterdamRange } from '../amsterdam-time.js';
import type { BoardRecord, BoardSource, TimeRange } from '../schiphol.sources.js';
import { AccessTokenProvider, type ClientCredentials } from './access-token-provider.js';
import { parseFlightRows } from './flight-row.js';

const MAX_PAGE_BYTES = 1024 * 1024;
/** The API accepts pages 0 to 499. */
const MAX_PAGE_COUNT = 500;
const NEXT_LINK_PATTERN = /rel="?next\b/;
const TOKEN_REFUSAL_STATUSES: (number | null)[] = [HttpStatus.UNAUTHORIZED, HttpStatus.FORBIDDEN];

const pageSchema = z.object({ flights: z.array(z.unknown()) });

interface PublicFlightsOptions extends ClientCredentials {
  baseUrl: string;
  requestsPerMinute: number;
  timeoutMs: number;
}

/** Reads Schiphol's Public Flight API v4, one request at a time and evenly spaced within the rate limit. */
export class PublicFlightsSource implements BoardSource {
  private readonly client: UpstreamClient;
  private readonly tokens: AccessTokenProvider;
  private nextRequestAtMs = 0;

  constructor(private readonly options: PublicFlightsOptions) {
    this.client = new UpstreamClient({ timeoutMs: options.timeoutMs, maxBytes: MAX_PAGE_BYTES });
    this.tokens = new AccessTokenProvider(this.client, options);
  }

  fetchScheduled(range: TimeRange): Promise<BoardRecord[]> {
    return this.fetchAllPages('scheduleDateTime', range);
  }

  fetchUpdated(range: TimeRange): Promise<BoardRecord[]> {
    return this.fetchAllPages('lastUpdatedAt', range);
  }

  private async fetchAllPages(searchDateTimeField: string, range: TimeRange): Promise<BoardRecord[]> {
    const { from, to } = formatAmsterdamRange(range);
    const query = { searchDateTimeField, fromDateTime: from, toDateTime: to, sort: '+scheduleDateTime,+flightName' };
    const rows: unknown[] = [];
    for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
      const response = await this.fetchPage(new URLSearchParams({ ...query, page: String(pageIndex) }));
      if (response.status === HttpStatus.NO_CONTENT) {
        if (pageIndex > 0) throw new UpstreamError('a page that the Link header announced is empty');
        return [];
      }
      rows.push(...parseJsonBody(response, pageSchema).flights);
      if (!NEXT_LINK_PATTERN.test(response.headers.link ?? '')) return parseFlightRows(rows);
    }
    throw new UpstreamError(`the result has more than ${MAX_PAGE_COUNT} pages`);
  }

  private async fetchPage(query: URLSearchParams): Promise<UpstreamResponse> {
    try {
      return await this.sendRequest(query);
    } catch (error) {
      if (!(error instanceof UpstreamError && TOKEN_REFUSAL_STATUSES.includes(error.status))) throw error;
      // A token can be revoked before it expires.
      this.tokens.discardToken();
      return this.sendRequest(query);
    }
  }

  private async sendRequest(query: URLSearchParams): Promise<UpstreamResponse> {
    await this.waitForRateLimit();
    const token = await this.tokens.getToken();
    const headers = { Authorization: `Bearer ${token}`, Accept: 'application/json', ResourceVersion: 'v4' };
    return this.client.fetchResponse(`${this.options.baseUrl}/flights?${query}`, { headers });
  }

  private async waitForRateLimit(): Promise<void> {
    const waitMs = this.nextRequestAtMs - Date.now();
    // Unreferenced, so that a load in progress does not delay shutdown.
    if (waitMs > 0) await setTimeout(waitMs, undefined, { ref: false });
    this.nextRequestAtMs = Date.now() + millisecondsInMinute / this.options.requestsPerMinute;
  }
}
