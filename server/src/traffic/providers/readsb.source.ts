import { HttpStatus } from '@nestjs/common';
import { parseJsonBody, UpstreamClient, USER_AGENT } from '../../upstream/upstream-client.js';
import type { AircraftPosition, TrafficSourceInfo } from '../traffic.schema.js';
import type { AdsbSource, Circle, LookupField, Trace } from '../traffic.sources.js';
import type { AdsbProvider } from './adsb-providers.js';
import { aircraftResponseSchema } from './readsb-aircraft.js';
import { traceResponseSchema } from './readsb-trace.js';

const MAX_BODY_BYTES = 16 * 1024 * 1024;

interface ReadsbOptions {
  provider: AdsbProvider;
  baseUrl: string;
  apiKey: string | null;
  /** The operator's web or mail address, which adsb.lol expects in the `User-Agent`. */
  contact: string | null;
  quota: AdsbSource['quota'];
  historyDays: number;
  timeoutMs: number;
}

/** Reads any provider of the readsb JSON format. */
export class ReadsbSource implements AdsbSource {
  readonly info: TrafficSourceInfo;
  readonly quota: AdsbSource['quota'];
  readonly batchSize: number;
  private readonly provider: AdsbProvider;
  private readonly baseUrl: string;
  private readonly headers: Record<string, string>;
  private readonly client: UpstreamClient;

  constructor({ provider, baseUrl, apiKey, contact, quota, historyDays, timeoutMs }: ReadsbOptions) {
    this.info = { ...provider.attribution, historyDays };
    this.quota = quota;
    this.batchSize = provider.batchSize;
    this.provider = provider;
    this.baseUrl = baseUrl;
    this.headers = {
      ...(apiKey && { 'X-API-Key': apiKey }),
      ...(contact && { 'User-Agent': `${USER_AGENT} (${contact})` }),
    };
    this.client = new UpstreamClient({ timeoutMs, maxBytes: MAX_BODY_BYTES });
  }

  fetchCircle(circle: Circle): Promise<AircraftPosition[]> {
    return this.fetchAircraft(this.provider.getCirclePath(circle));
  }

  fetchMatches(field: LookupField, values: string[]): Promise<AircraftPosition[]> {
    return this.fetchAircraft(this.provider.getLookupPath(field, values.map(encodeURIComponent).join(',')));
  }

  async fetchTrace(icao24: string, date: string | null): Promise<Trace | null> {
    const response = await this.client.fetchResponse(this.baseUrl + this.provider.getTracePath(icao24, date), {
      headers: this.headers,
      allowedStatuses: [HttpStatus.NOT_FOUND],
    });
    return response.status === HttpStatus.NOT_FOUND ? null : parseJsonBody(response, traceResponseSchema);
  }

  private fetchAircraft(path: string): Promise<AircraftPosition[]> {
    return this.client.fetchJson(this.baseUrl + path, aircraftResponseSchema, { headers: this.headers });
  }
}
