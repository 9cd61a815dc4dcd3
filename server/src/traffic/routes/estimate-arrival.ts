import type { AircraftPosition } from '../traffic.schema.js';

const TOUCHDOWN_SPEED_KT = 135;
const MIN_SPEED_KT = 60;
const DESCENT_DISTANCE_NM = 100;
/** Vectors to the runway lengthen the remaining distance by this fraction, up to `MAX_VECTORING_NM`. */
const VECTORING_RATIO = 0.2;
const MAX_VECTORING_NM = 10;
const MAX_ACCELERATION_ALTITUDE_FT = 25_000;
/** The speed that a departing airliner reaches grows with the distance that it has to fly. */
const SHORT_HAUL_SPEED_KT = 220;
const SPEED_GAIN_KT_PER_NM = 0.7;
const JET_CRUISE_SPEED_KT = 450;

/** Estimates the time from `position` to touchdown. `progress` is the fraction of the route already flown. */
export function estimateRemainingTimeMs(position: AircraftPosition, remainingNm: number, progress: number): number {
  const expectedSpeedKt = Math.min(SHORT_HAUL_SPEED_KT + remainingNm * SPEED_GAIN_KT_PER_NM, JET_CRUISE_SPEED_KT);
  const isAccelerating = progress < 0.5 && (position.altFt ?? 0) < MAX_ACCELERATION_ALTITUDE_FT;
  const speedKt = Math.max(position.gsKt ?? expectedSpeedKt, isAccelerating ? expectedSpeedKt : MIN_SPEED_KT);

  const descentNm = Math.min(remainingNm, DESCENT_DISTANCE_NM);
  const vectoringNm = Math.min(remainingNm * VECTORING_RATIO, MAX_VECTORING_NM);
  const descentSpeedKt = (speedKt + Math.min(speedKt, TOUCHDOWN_SPEED_KT)) / 2;
  const hours = (remainingNm - descentNm) / speedKt + (descentNm + vectoringNm) / descentSpeedKt;
  return hours * 3_600_000;
}
