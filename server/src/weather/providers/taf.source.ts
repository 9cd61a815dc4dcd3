import { Parser } from 'htmlparser2';
import { z } from 'zod';
import { icaoSchema } from '../../common/icao.schema.js';
import type { UpstreamClient } from '../../upstream/upstream-client.js';
import { UpstreamError } from '../../upstream/upstream-error.js';
import type { RawTaf, ReportSource } from '../weather.sources.js';
import { reportTextSchema, timestampSchema } from './record-fields.js';
import { splitIntoChunks } from './split-into-chunks.js';

const tafElementSchema = z
  .object({
    raw_text: reportTextSchema,
    station_id: icaoSchema,
    issue_time: timestampSchema.nullable().catch(null),
    valid_time_from: timestampSchema,
    valid_time_to: timestampSchema,
  })
  .transform((element): RawTaf => ({
    icao: element.station_id,
    raw: element.raw_text,
    issuedAt: element.issue_time,
    validFrom: element.valid_time_from,
    validTo: element.valid_time_to,
  }));

/** Reads the TAF cache file of aviationweather.gov. */
export class TafSource implements ReportSource<RawTaf> {
  constructor(
    private readonly client: UpstreamClient,
    private readonly baseUrl: string,
  ) {}

  async fetchReports(): Promise<RawTaf[]> {
    const file = await this.client.fetchGzipFile(`${this.baseUrl}/data/cache/tafs.cache.xml.gz`);
    const reports: RawTaf[] = [];
    const parser = createTafParser((textsByName) => {
      const { data: report } = tafElementSchema.safeParse(textsByName);
      if (report) reports.push(report);
    });
    const decoder = new TextDecoder();
    for await (const chunk of splitIntoChunks(file)) parser.write(decoder.decode(chunk, { stream: true }));
    if (reports.length === 0) throw new UpstreamError('the file holds no readable TAF');
    return reports;
  }
}

/** Creates a streaming parser that calls `onTaf` with the text of each element inside a `TAF` element. */
function createTafParser(onTaf: (textsByName: Record<string, string>) => void): Parser {
  let textsByName: Record<string, string> = {};
  let elementText = '';
  return new Parser(
    {
      onopentagname: (name) => {
        if (name === 'TAF') textsByName = {};
        elementText = '';
      },
      ontext: (text) => {
        elementText += text;
      },
      onclosetag: (name) => {
        if (name === 'TAF') onTaf(textsByName);
        else textsByName[name] = elementText;
      },
    },
    { xmlMode: true },
  );
}
