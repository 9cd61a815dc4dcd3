import type { Airport } from '../airports/airport.js';
import type { AtisReport } from './atis/atis.schema.js';
import type { MetarReport } from './metar/metar.schema.js';
import type { TafReport } from './taf/taf.schema.js';

export type RawMetar = Pick<MetarReport, 'icao' | 'raw' | 'observedAt'>;
export type RawTaf = Pick<TafReport, 'icao' | 'raw' | 'issuedAt' | 'validFrom' | 'validTo'>;
export type RawAtis = Pick<AtisReport, 'icao' | 'type' | 'letter' | 'text' | 'issuedAt'>;
export type AtisProvider = AtisReport['provider'];

/** A bulk feed of undecoded reports. */
export interface ReportSource<Report> {
  /** Returns every current report, or rejects when the provider fails. */
  fetchReports(): Promise<Report[]>;
}

export interface AtisSource extends ReportSource<RawAtis> {
  /** Whether the provider can have a report for `airport`, so that its failure matters there. */
  coversAirport(airport: Airport): boolean;
  /** For a provider with one request per airport: whether the latest poll succeeded for others but not `icao`. */
  hasFailedFor?(icao: string): boolean;
}

/** A null source is off. */
export interface WeatherSources {
  metar: ReportSource<RawMetar> | null;
  taf: ReportSource<RawTaf> | null;
  atis: Record<AtisProvider, AtisSource | null>;
}

export const WEATHER_SOURCES = Symbol('WEATHER_SOURCES');
