import { parse } from 'csv-parse';
import { Readable } from 'node:stream';
import { z } from 'zod';
import { icaoSchema } from '../../common/icao.schema.js';
import type { UpstreamClient } from '../../upstream/upstream-client.js';
import { UpstreamError } from '../../upstream/upstream-error.js';
import { isNilMetar } from '../metar/metar.decoder.js';
import type { RawMetar, ReportSource } from '../weather.sources.js';
import { reportTextSchema, timestampSchema } from './record-fields.js';
import { splitIntoChunks } from './split-into-chunks.js';

const rowSchema = z
  // The columns raw_text, station_id and observation_time. A line break means that a stray quote joined two rows.
  .tuple([reportTextSchema.regex(/^[^\n]*$/), icaoSchema, timestampSchema])
  .transform(([raw, icao, observedAt]): RawMetar => ({ icao, raw, observedAt }))
  .refine(({ raw }) => !isNilMetar(raw));

/** Reads the METAR cache file of aviationweather.gov. */
export class MetarSource implements ReportSource<RawMetar> {
  constructor(
    private readonly client: UpstreamClient,
    private readonly baseUrl: string,
  ) {}

  async fetchReports(): Promise<RawMetar[]> {
    const file = await this.client.fetchGzipFile(`${this.baseUrl}/data/cache/metars.cache.csv.gz`);
    const rows: AsyncIterable<string[]> = Readable.from(splitIntoChunks(file)).pipe(
      parse({ from_line: 2, relax_column_count: true, relax_quotes: true, skip_records_with_error: true }),
    );
    const reports: RawMetar[] = [];
    for await (const row of rows) {
      const { data: report } = rowSchema.safeParse(row.slice(0, 3));
      if (report) reports.push(report);
    }
    if (reports.length === 0) throw new UpstreamError('the file holds no readable METAR');
    return reports;
  }
}
