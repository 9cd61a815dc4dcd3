import { decodeAtis } from './atis/atis.decoder.js';
import type { AtisReport } from './atis/atis.schema.js';
import { type AtisCandidate, isOfficialProvider } from './feeds/atis-selection.js';
import type { RawWeather } from './feeds/weather-feeds.js';
import { decodeMetar } from './metar/metar.decoder.js';
import { decodeTaf } from './taf/taf.decoder.js';
import { type AirportWeather, airportWeatherSchema } from './weather.schema.js';

/** Decodes an airport's reports, and validates the result against the response schema. */
export function decodeAirportWeather({ atis, departureAtis, atisStatus, metar, taf }: RawWeather): AirportWeather {
  return airportWeatherSchema.parse({
    atis: atis && decodeAtisCandidate(atis),
    departureAtis: departureAtis && decodeAtisCandidate(departureAtis),
    atisStatus,
    metar: metar && decodeMetar(metar),
    taf: taf && decodeTaf(taf),
  } satisfies AirportWeather);
}

function decodeAtisCandidate({ report, provider, firstSeenAtMs }: AtisCandidate): AtisReport {
  return decodeAtis({
    ...report,
    provider,
    source: isOfficialProvider(provider) ? 'official' : 'open',
    fetchedAt: new Date(firstSeenAtMs).toISOString(),
  });
}
