import { HttpStatus } from '@nestjs/common';
import { z } from 'zod';
import type { Airport } from '../../airports/airport.js';
import { icaoSchema } from '../../common/icao.schema.js';
import { parseRecordsOrThrow } from '../../upstream/parse-records.js';
import { parseJsonBody, type UpstreamClient } from '../../upstream/upstream-client.js';
import { parseAtisHeader } from '../atis/atis-header.js';
import type { AtisSource, RawAtis } from '../weather.sources.js';
import { resolveAtisTime } from './atis-time.js';
import { atisLetterSchema, reportTextSchema, timestampSchema } from './record-fields.js';

const COUNTRY_CODES = new Set(['US', 'PR', 'VI', 'GU']);
const ATIS_TYPES = { arr: 'arrival', dep: 'departure', combined: 'combined' } as const;

const replySchema = z.array(z.unknown()).or(z.object({ error: z.literal('No results found') }).transform(() => []));

const recordSchema = z
  .object({
    airport: icaoSchema,
    type: z.enum(['arr', 'dep', 'combined']),
    code: atisLetterSchema,
    datis: reportTextSchema,
    time: z.string().nullish(),
    updatedAt: timestampSchema,
  })
  .transform((record): RawAtis => ({
    icao: record.airport,
    type: ATIS_TYPES[record.type],
    letter: record.code,
    text: record.datis,
    // updatedAt advances while the text is unchanged, so it is only an upper bound of the issue time.
    issuedAt: resolveAtisTime(
      record.time || parseAtisHeader(record.datis).time,
      Math.min(Date.parse(record.updatedAt), Date.now()),
    ),
  }));

export function isFaaAirport(airport: Airport): boolean {
  return COUNTRY_CODES.has(airport.countryCode);
}

/** Reads the FAA's digital ATIS through the atis.info relay. */
export class FaaAtisSource implements AtisSource {
  readonly coversAirport = isFaaAirport;

  constructor(
    private readonly client: UpstreamClient,
    private readonly baseUrl: string,
  ) {}

  async fetchReports(): Promise<RawAtis[]> {
    const response = await this.client.fetchResponse(`${this.baseUrl}/all`, {
      allowedStatuses: [HttpStatus.NOT_FOUND],
    });
    if (response.status === HttpStatus.NOT_FOUND) return [];
    return parseRecordsOrThrow(parseJsonBody(response, replySchema), recordSchema);
  }
}
