import { maxBy } from 'es-toolkit';
import { z } from 'zod';
import type { Airport } from '../../airports/airport.js';
import type { UpstreamClient } from '../../upstream/upstream-client.js';
import { getRetryAfterMs } from '../../upstream/upstream-error.js';
import type { AtisSource, RawAtis } from '../weather.sources.js';
import { atisLetterSchema, reportTextSchema, timestampSchema } from './record-fields.js';

const reportSchema = z.object({
  letter: atisLetterSchema,
  // The time is UTC and normally has no zone.
  publish_time: timestampSchema.or(
    z.iso.datetime({ local: true }).transform((text) => new Date(`${text}Z`).toISOString()),
  ),
  datalinkMessage: reportTextSchema,
});

const replySchema = reportSchema.or(z.object({ data: reportSchema }).transform(({ data }) => data));

/** Reads a plaintext NAV CANADA feed, with one request for each of `icaos`. */
export class NavCanadaAtisSource implements AtisSource {
  private failedIcaos = new Set<string>();

  constructor(
    private readonly client: UpstreamClient,
    private readonly url: string,
    private readonly icaos: string[],
  ) {}

  coversAirport(airport: Airport): boolean {
    return this.icaos.includes(airport.icao);
  }

  hasFailedFor(icao: string): boolean {
    return this.failedIcaos.has(icao);
  }

  /** Rejects only when every airport fails or the provider asks for a pause. */
  async fetchReports(): Promise<RawAtis[]> {
    const results = await Promise.allSettled(this.icaos.map((icao) => this.fetchReport(icao)));
    const reports = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
    const errors: unknown[] = results.flatMap((result) => (result.status === 'rejected' ? result.reason : []));
    const error = maxBy(errors, getRetryAfterMs);
    if (error && (reports.length === 0 || getRetryAfterMs(error) > 0)) throw error;
    this.failedIcaos = new Set(this.icaos).difference(new Set(reports.map((report) => report.icao)));
    return reports;
  }

  private async fetchReport(icao: string): Promise<RawAtis> {
    const url = new URL(this.url);
    url.searchParams.set('siteId', icao);
    const reply = await this.client.fetchJson(url.href, replySchema);
    // An airport has one report, which is often headed ARR ATIS although it covers departures.
    return { icao, type: 'combined', letter: reply.letter, text: reply.datalinkMessage, issuedAt: reply.publish_time };
  }
}
