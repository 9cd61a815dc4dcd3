import { load } from 'cheerio/slim';
import type { Airport } from '../../airports/airport.js';
import type { UpstreamClient } from '../../upstream/upstream-client.js';
import { UpstreamError } from '../../upstream/upstream-error.js';
import { parseAtisHeader } from '../atis/atis-header.js';
import type { AtisSource, RawAtis } from '../weather.sources.js';
import { resolveAtisTime } from './atis-time.js';
import { reportTextSchema } from './record-fields.js';

const ICAO = 'VHHH';
const SECTIONS = [
  { type: 'arrival', selector: 'div.data_name_arr' },
  { type: 'departure', selector: 'div.data_name_dep' },
] as const;

export function isHongKongAirport(airport: Airport): boolean {
  return airport.icao === ICAO;
}

/** Reads the ATIS page of Hong Kong's Civil Aviation Department. */
export class HongKongAtisSource implements AtisSource {
  readonly coversAirport = isHongKongAirport;

  constructor(
    private readonly client: UpstreamClient,
    private readonly url: string,
  ) {}

  async fetchReports(): Promise<RawAtis[]> {
    const { body } = await this.client.fetchResponse(this.url);
    const page = load(body.toString());
    if (SECTIONS.every(({ selector }) => page(selector).length === 0)) {
      throw new UpstreamError('the page has no ATIS section');
    }
    page('br').replaceWith('\n');

    return SECTIONS.flatMap(({ type, selector }) => {
      const text = removeBlankLines(page(selector).append('\n').text());
      const { time } = parseAtisHeader(text);
      // Every report has a time, so a section without one holds a notice or nothing.
      if (time === null || !reportTextSchema.safeParse(text).success) return [];
      return { icao: ICAO, type, letter: null, text, issuedAt: resolveAtisTime(time, Date.now()) };
    });
  }
}

function removeBlankLines(text: string): string {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .join('\n');
}
