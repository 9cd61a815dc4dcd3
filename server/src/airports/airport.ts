import type { Coordinates } from './geo.js';

export interface RunwayEnd {
  /** Padded designator, such as `04R`. */
  ident: string;
  trueHeadingDeg: number;
  /** The physical end of the runway at which a takeoff in this direction starts. */
  threshold: Coordinates | null;
}

export interface Runway {
  ends: [RunwayEnd, RunwayEnd];
  lengthM: number | null;
  /** True when the headings are derived from the designator and the magnetic variation. */
  isHeadingEstimated: boolean;
}

export interface Airport extends Coordinates {
  icao: string;
  iata: string | null;
  /** Short display name, such as "John F. Kennedy Intl". */
  name: string;
  city: string | null;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  size: 'large' | 'medium' | 'small';
  elevationFt: number | null;
  /** IANA time zone name. */
  timeZone: string;
  /** Open runways, longest first. */
  runways: Runway[];
}

export interface NearbyAirport {
  airport: Airport;
  distanceNm: number;
}
