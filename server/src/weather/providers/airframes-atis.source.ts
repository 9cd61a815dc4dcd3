import { z } from 'zod';
import { icaoSchema } from '../../common/icao.schema.js';
import { parseRecordsOrThrow } from '../../upstream/parse-records.js';
import type { UpstreamClient } from '../../upstream/upstream-client.js';
import { parseAtisHeader } from '../atis/atis-header.js';
import type { AtisSource, RawAtis } from '../weather.sources.js';
import { findLatestOccurrence } from './atis-time.js';
import { atisLetterSchema, reportTextSchema, timestampSchema } from './record-fields.js';

const replySchema = z.object({ data: z.array(z.unknown()) });

const recordSchema = z.object({
  airport: icaoSchema,
  type: z.enum(['arrival', 'departure', 'combined', 'enroute']).nullish(),
  letter: atisLetterSchema,
  text: reportTextSchema,
  issuedAt: timestampSchema,
  firstReceivedAt: timestampSchema,
  available: z.boolean(),
  crcOk: z.boolean(),
});

/** Reads the open copy: ATIS that Airframes.io's volunteers received over ACARS. */
export class AirframesAtisSource implements AtisSource {
  constructor(
    private readonly client: UpstreamClient,
    private readonly baseUrl: string,
    private readonly apiKey: string,
  ) {}

  coversAirport(): boolean {
    return true;
  }

  async fetchReports(): Promise<RawAtis[]> {
    const { data } = await this.client.fetchJson(`${this.baseUrl}/v1/atis/latest`, replySchema, {
      headers: { 'X-API-Key': this.apiKey },
    });
    return parseRecordsOrThrow(data, recordSchema).flatMap(convertRecord);
  }
}

function convertRecord(record: z.infer<typeof recordSchema>): RawAtis[] {
  // A failed checksum means that the text may be truncated, and so lack a closure or a warning.
  if (!record.available || !record.crcOk || record.type === 'enroute') return [];
  // The provider dates a report on its day of reception, which is a day late for one issued before midnight.
  const correctedIssuedAt = findLatestOccurrence(Date.parse(record.issuedAt), Date.parse(record.firstReceivedAt));
  return [
    {
      icao: record.airport,
      type: record.type ?? parseAtisHeader(record.text).type,
      letter: record.letter,
      text: record.text,
      issuedAt: correctedIssuedAt < record.issuedAt ? correctedIssuedAt : record.issuedAt,
    },
  ];
}
