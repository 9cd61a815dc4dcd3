import type { Airport, Runway } from '@/lib/airports/airport';
import type { Units } from '@/lib/format/units';
import { summarizeWeather, type WeatherSettings, type WeatherSummary } from '@/lib/weather/weatherSummary';
import type {
  AirportWeather,
  AtisLine,
  AtisReport,
  AtisTopic,
  AtisWind,
  MetarReport,
  TafChange,
  TafPeriod,
  TafReport,
} from '@/services/api/generated';

export const NOW_MS = Date.parse('2027-01-12T13:07:00Z');

/** Returns the ISO time of `hh:mm` UTC on the day of `NOW_MS`. */
export function getIsoTime(time: string): string {
  return `2027-01-12T${time}:00.000Z`;
}

export function getIsoTimeBefore(minuteCount: number): string {
  return new Date(NOW_MS - minuteCount * 60_000).toISOString();
}

export function buildRunway(firstIdent: string, secondIdent: string, trueHeadingDeg: number): Runway {
  return {
    ends: [
      { ident: firstIdent, trueHeadingDeg, threshold: null },
      { ident: secondIdent, trueHeadingDeg: (trueHeadingDeg + 180) % 360, threshold: null },
    ],
    lengthM: 3000,
    isHeadingEstimated: false,
  };
}

export function buildAirport(overrides: Partial<Airport> = {}): Airport {
  return {
    icao: 'EHAM',
    iata: 'AMS',
    name: 'Amsterdam Schiphol',
    city: 'Amsterdam',
    country: 'Netherlands',
    size: 'large',
    lat: 52.3086,
    lon: 4.7639,
    elevationFt: -11,
    timeZone: 'Europe/Amsterdam',
    runways: [buildRunway('09', '27', 90), buildRunway('18R', '36L', 180)],
    ...overrides,
  };
}

const CONDITIONS = {
  windDirTrueDeg: 270,
  windVariable: false,
  windKt: 12,
  gustKt: null,
  windQualifier: null,
  visibilityM: 10_000,
  visibilityQualifier: null,
  ceilingFt: null,
  clouds: [],
  clearSky: null,
  weather: [],
};

export function buildMetar(overrides: Partial<MetarReport> = {}): MetarReport {
  return {
    icao: 'EHAM',
    raw: 'EHAM 121255Z 27012KT 9999 09/07 Q1002',
    observedAt: getIsoTime('12:55'),
    ...CONDITIONS,
    windSector: null,
    category: 'VFR',
    temperatureC: 9,
    dewPointC: 7,
    qnhHpa: 1002,
    recentWeather: [],
    runwayVisualRanges: [],
    runwayStates: [],
    ...overrides,
  };
}

export function buildAtisWind(overrides: Partial<AtisWind> = {}): AtisWind {
  return {
    directionDeg: 180,
    reference: 'magnetic',
    variable: false,
    speedKt: 20,
    gustKt: null,
    sector: null,
    ...overrides,
  };
}

/** Builds a line that states one fact, or none without a `topic`. */
export function buildAtisLine(text: string, topic?: AtisTopic, value = text): AtisLine {
  return { text, spans: [], facts: topic ? [{ start: 0, end: text.length, topic, value }] : [] };
}

export function buildAtis(overrides: Partial<AtisReport> = {}): AtisReport {
  const { arrivalRunways = [], departureRunways = [], lines = [buildAtisLine('EHAM ATIS R 1255Z.')] } = overrides;
  return {
    icao: 'EHAM',
    letter: 'R',
    type: 'combined',
    text: lines.map((line) => line.text).join(' '),
    source: 'open',
    provider: 'airframes',
    issuedAt: getIsoTime('12:55'),
    fetchedAt: getIsoTime('13:05'),
    activeRunways: [...new Set([...arrivalRunways, ...departureRunways])],
    arrivalRunways,
    departureRunways,
    closedRunways: [],
    runwayConditions: [],
    wind: null,
    lines,
    ...overrides,
  };
}

export function buildTafChange(overrides: Partial<TafChange> = {}): TafChange {
  return {
    kind: 'TEMPO',
    probabilityPercent: null,
    ...CONDITIONS,
    category: 'VFR',
    rawRange: { start: 0, end: 0 },
    ...overrides,
  };
}

/** `from` and `to` are `hh:mm` UTC. */
export function buildTafPeriod(from: string, to: string, overrides: Partial<TafPeriod> = {}): TafPeriod {
  const { prevailingCategory = 'VFR' } = overrides;
  return {
    validFrom: getIsoTime(from),
    validTo: getIsoTime(to),
    ...CONDITIONS,
    prevailingCategory,
    worstCategory: prevailingCategory,
    rawRanges: [],
    temporary: [],
    becoming: null,
    ...overrides,
  };
}

export function buildTaf(periods = [buildTafPeriod('12:00', '20:00')], overrides: Partial<TafReport> = {}): TafReport {
  return {
    icao: 'EHAM',
    raw: 'TAF EHAM 121100Z 1212/1220 27012KT 9999',
    issuedAt: getIsoTime('11:00'),
    validFrom: periods[0]!.validFrom,
    validTo: periods.at(-1)!.validTo,
    cancelled: false,
    periods,
    ...overrides,
  };
}

export function buildWeather(overrides: Partial<AirportWeather> = {}): AirportWeather {
  return {
    atis: null,
    departureAtis: null,
    atisStatus: overrides.atis ? 'available' : 'none',
    metar: buildMetar(),
    taf: null,
    ...overrides,
  };
}

const SETTINGS: WeatherSettings = {
  autoMag: true,
  magOverride: {},
  speedUnit: 'kt',
  altUnit: 'ft',
  pressureUnit: 'hpa',
  visibilityUnit: 'km',
};

export function buildSummary(
  weather: Partial<AirportWeather>,
  airport = buildAirport(),
  settings: Partial<WeatherSettings> = {},
): WeatherSummary {
  return summarizeWeather(airport, buildWeather(weather), { ...SETTINGS, ...settings }, NOW_MS);
}

export const UNITS: Units = SETTINGS;
