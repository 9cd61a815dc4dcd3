import type { Airport, Runway, RunwayEnd } from '../../airports/airport.js';
import { getAngleDifferenceDeg } from '../../airports/angles.js';
import { getTrackOffset, METERS_PER_NM } from '../../airports/geo.js';
import { getHeightErrorFt, getHeightFt, LEVEL_RATE_FPM } from '../geometry/airport-proximity.js';
import type { Movement } from '../geometry/terminal-airport.js';
import type { TraceSample } from '../traffic.sources.js';

/** The volume around the extended centreline in which an aircraft counts as evidence. */
interface Corridor {
  lengthNm: number;
  maxTrackErrorDeg: number;
  /** Growth of the half width for each NM from the runway. */
  splayRatio: number;
  /** Growth of the lateral error of an aircraft that follows the centreline, for each NM from the runway. */
  driftRatio: number;
  minGradientFtPerNm: number;
  maxGradientFtPerNm: number;
  ceilingFt: number;
}

const CORRIDORS: Record<Movement, Corridor> = {
  arrival: {
    lengthNm: 10,
    maxTrackErrorDeg: 10,
    splayRatio: 0.03,
    driftRatio: 0.012,
    minGradientFtPerNm: 220,
    maxGradientFtPerNm: 420,
    ceilingFt: 4000,
  },
  departure: {
    lengthNm: 3,
    maxTrackErrorDeg: 15,
    splayRatio: 0.12,
    driftRatio: 0.1,
    minGradientFtPerNm: 100,
    maxGradientFtPerNm: 1100,
    // A higher departure can have turned onto the centreline of another runway.
    ceilingFt: 1500,
  },
};
const HALF_WIDTH_NM = 0.12;
const POSITION_ERROR_NM = 0.04;
const DEFAULT_RUNWAY_LENGTH_M = 1000;
/** Without threshold coordinates the centreline is assumed to pass this close to the reference point. */
const UNSURVEYED_ERROR_NM = 0.5;
const TOUCHDOWN_ZONE_NM = 0.7;
const MIN_SPEED_KT = 40;
const MAX_SPEED_KT = 260;

export interface RunwayMatch {
  airport: Airport;
  ident: string;
  movement: Movement;
  /** Distance from the extended centreline. */
  offsetNm: number;
  /** Difference in `offsetNm` below which two runways cannot be told apart. */
  uncertaintyNm: number;
  /** Difference between the height and the middle of the corridor. */
  heightErrorFt: number;
}

/** Lists the runway ends of `airport` in whose approach or climb-out corridor the sample lies. */
export function matchRunways(sample: TraceSample, airport: Airport): RunwayMatch[] {
  const { vsFpm, gsKt } = sample;
  if (vsFpm === null || Math.abs(vsFpm) <= LEVEL_RATE_FPM) return [];
  if (gsKt === null || gsKt < MIN_SPEED_KT || gsKt > MAX_SPEED_KT) return [];

  const movement = vsFpm < 0 ? 'arrival' : 'departure';
  return airport.runways.flatMap((runway) =>
    runway.ends.flatMap((end) => matchRunwayEnd(sample, movement, { airport, runway, end }) ?? []),
  );
}

function matchRunwayEnd(
  sample: TraceSample,
  movement: Movement,
  { airport, runway, end }: { airport: Airport; runway: Runway; end: RunwayEnd },
): RunwayMatch | null {
  const corridor = CORRIDORS[movement];
  const heightFt = getHeightFt(sample, airport);
  if (heightFt === null || sample.trackDeg === null) return null;
  if (getAngleDifferenceDeg(sample.trackDeg, end.trueHeadingDeg) > corridor.maxTrackErrorDeg) return null;

  const runwayLengthNm = (runway.lengthM ?? DEFAULT_RUNWAY_LENGTH_M) / METERS_PER_NM;
  const { alongTrackNm, crossTrackNm } = getTrackOffset(end.threshold ?? airport, end.trueHeadingDeg, sample);
  const pastThresholdNm = alongTrackNm + (end.threshold ? 0 : runwayLengthNm / 2);
  // The path starts at the latest touchdown or the earliest lift-off; the corridor starts where the runway ends.
  const pathNm = movement === 'arrival' ? TOUCHDOWN_ZONE_NM - pastThresholdNm : pastThresholdNm;
  const distanceNm = Math.max(0, movement === 'arrival' ? -pastThresholdNm : pastThresholdNm - runwayLengthNm);
  if (pathNm < 0 || distanceNm > corridor.lengthNm) return null;

  const surveyErrorNm = end.threshold ? 0 : UNSURVEYED_ERROR_NM;
  const offsetNm = Math.abs(crossTrackNm);
  if (offsetNm > HALF_WIDTH_NM + surveyErrorNm + distanceNm * corridor.splayRatio) return null;

  const minHeightFt = distanceNm * corridor.minGradientFtPerNm - getHeightErrorFt(sample);
  const maxHeightFt = pathNm * corridor.maxGradientFtPerNm + getHeightErrorFt(sample);
  if (heightFt < minHeightFt || heightFt > Math.min(maxHeightFt, corridor.ceilingFt)) return null;

  const uncertaintyNm = POSITION_ERROR_NM + surveyErrorNm + distanceNm * corridor.driftRatio;
  const heightErrorFt = Math.abs(heightFt - (minHeightFt + maxHeightFt) / 2);
  return { airport, ident: end.ident, movement, offsetNm, uncertaintyNm, heightErrorFt };
}
