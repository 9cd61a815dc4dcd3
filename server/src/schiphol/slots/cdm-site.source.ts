import { z } from 'zod';
import { normalizeFlightNumber } from '../../airlines/flight-number.js';
import { parseJsonBody, UpstreamClient, type UpstreamResponse } from '../../upstream/upstream-client.js';
import type { SlotFlight } from '../schiphol.schema.js';
import type { SlotTimes, SlotTimeSource } from '../schiphol.sources.js';
import { parseCdmPage } from './cdm-page.js';

const MAX_PAGE_BYTES = 512 * 1024;

/** Without `multiple` the reply is the site's `{"error": …}` for an unknown flight. */
const searchReplySchema = z.object({
  multiple: z.array(z.object({ id: z.union([z.string(), z.int()]), name: z.string() })).default([]),
});

interface CdmSiteOptions {
  url: string;
  lookupsPerMinute: number;
  timeoutMs: number;
}

/** Reads Schiphol's mobile CDM site, which answers with an HTML fragment for one match and with JSON otherwise. */
export class CdmSiteSource implements SlotTimeSource {
  readonly lookupsPerMinute: number;
  private readonly client: UpstreamClient;

  constructor(private readonly options: CdmSiteOptions) {
    this.lookupsPerMinute = options.lookupsPerMinute;
    this.client = new UpstreamClient({ timeoutMs: options.timeoutMs, maxBytes: MAX_PAGE_BYTES });
  }

  async fetchSlotTimes(flight: SlotFlight): Promise<SlotTimes | null> {
    const response = await this.submitForm({ search: flight.flightNo });
    if (!isJson(response)) return parseCdmPage(response.body.toString(), flight);

    const { multiple } = parseJsonBody(response, searchReplySchema);
    const [match, ...otherMatches] = multiple.filter(({ name }) => normalizeFlightNumber(name) === flight.flightNo);
    // Two exact matches are two days of the flight, and the list does not say which is which.
    if (!match || otherMatches.length > 0) return null;

    const matchResponse = await this.submitForm({ id: String(match.id) });
    return isJson(matchResponse) ? null : parseCdmPage(matchResponse.body.toString(), flight);
  }

  private submitForm(fields: Record<string, string>): Promise<UpstreamResponse> {
    const request = { headers: { 'X-PostContents': '1' }, form: { ...fields, js: 'true' } };
    return this.client.fetchResponse(this.options.url, request);
  }
}

function isJson({ body }: UpstreamResponse): boolean {
  return body.toString().trimStart().startsWith('{');
}
