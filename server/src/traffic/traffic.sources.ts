import type { AircraftPosition, RouteAirport, TrafficSourceInfo } from './traffic.schema.js';

export interface Circle {
  lat: number;
  lon: number;
  radiusNm: number;
}

export type LookupField = 'icao24' | 'registration' | 'callsign';

export interface TraceSample {
  timeMs: number;
  lat: number;
  lon: number;
  /** Pressure altitude; null on the ground or when unknown. */
  altFt: number | null;
  gsKt: number | null;
  trackDeg: number | null;
  vsFpm: number | null;
  onGround: boolean;
  callsign: string | null;
  /** Altimeter setting that the aircraft reports. */
  qnhHpa?: number;
}

export interface Trace {
  registration: string | null;
  type: string | null;
  /** Oldest first. */
  samples: TraceSample[];
}

/** An ADS-B provider. Each call is one upstream request and rejects when the provider fails. */
export interface AdsbSource {
  readonly info: TrafficSourceInfo;
  readonly quota: { requestsPerMinute: number; requestsPerDay: number };
  /** Largest `values.length` of one `fetchMatches` call. */
  readonly batchSize: number;
  /** `circle.radiusNm` is an integer of at most 250. */
  fetchCircle(circle: Circle): Promise<AircraftPosition[]>;
  /** Returns the aircraft being received now whose `field` equals one of `values` exactly. */
  fetchMatches(field: LookupField, values: string[]): Promise<AircraftPosition[]>;
  /**
   * Returns null without a trace. `date` is a UTC day (`YYYY-MM-DD`) when `info.historyDays` is above 0;
   * otherwise it is null and the trace covers about the last 24 hours.
   */
  fetchTrace(icao24: string, date: string | null): Promise<Trace | null>;
}

export interface RouteSource {
  /** Returns the stops of `callsign` (no leading zeros) in flying order, or an empty array when it is unknown. */
  fetchStops(callsign: string): Promise<RouteAirport[]>;
}

export interface TrafficSources {
  /** Each is null when its address or a required key is not configured. */
  adsb: AdsbSource | null;
  routes: RouteSource | null;
}

export const TRAFFIC_SOURCES = Symbol('TRAFFIC_SOURCES');
