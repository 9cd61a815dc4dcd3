import type { SkyName } from './skies.js';

export interface SimulatedWind {
  /** True; null is variable. */
  directionDeg: number | null;
  speedKt: number;
  gustKt?: number;
  /** The direction varies by this much to each side. */
  variationDeg?: number;
}

export interface ForecastChange {
  kind: 'FM' | 'BECMG' | 'TEMPO' | 'PROB30';
  /** Hours after the start of the forecast. */
  startHour: number;
  durationHours?: number;
  sky: SkyName;
  wind?: SimulatedWind;
}

export interface RunwaysInUse {
  arrival: string[];
  departure: string[];
}

export interface AtisProfile {
  /** The first letter of each report that the airport publishes. */
  letters: { arrival?: string; departure?: string; combined?: string };
  ageMinutes: number;
  /** For the arrival runways. */
  runwayCondition?: string;
  notices?: string[];
}

/** An airport's simulated weather when the simulation starts. */
export interface WeatherProfile {
  wind: SimulatedWind;
  sky: SkyName;
  temperatureC: number;
  qnhHpa: number;
  runways: RunwaysInUse;
  /** Null for an airport without a METAR. */
  metarAgeMinutes: number | null;
  forecast: ForecastChange[] | null;
  atis: AtisProfile | null;
}
