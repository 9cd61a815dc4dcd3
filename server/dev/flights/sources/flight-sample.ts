import { normalizeDeg } from '../../../src/airports/angles.js';
import type { TraceSample } from '../../../src/traffic/traffic.sources.js';
import { getSimulatedQnhHpa } from '../../weather/simulated-conditions.js';
import type { SimulatedFlight } from '../world/simulated-flight.js';
import { getMotionState } from '../world/trajectory.js';

const STANDARD_PRESSURE_HPA = 1013.25;
const FT_PER_HPA = 27;
/** From this altitude an aircraft flies flight levels, which are pressure altitudes already. */
const TRANSITION_ALTITUDE_FT = 15_000;
const ALTITUDE_RESOLUTION_FT = 25;

/** Returns what the transponder of `flight` reports at `timeMs`. */
export function sampleFlight(flight: SimulatedFlight, timeMs: number): TraceSample {
  const { trajectory, origin, destination } = flight.route;
  const elapsedMs = timeMs - flight.offBlockMs;
  const { lat, lon, altFt, gsKt, trackDeg, vsFpm } = getMotionState(trajectory, elapsedMs);
  const nearerAirport = elapsedMs < trajectory.touchdownMs / 2 ? origin : destination;
  return {
    timeMs,
    lat: Number(lat.toFixed(4)),
    lon: Number(lon.toFixed(4)),
    altFt: altFt === null ? null : toPressureAltitudeFt(altFt, getSimulatedQnhHpa(nearerAirport)),
    gsKt: Math.round(gsKt),
    trackDeg: normalizeDeg(Math.round(trackDeg)),
    vsFpm: vsFpm === null ? null : Math.round(vsFpm / 50) * 50,
    onGround: altFt === null,
    callsign: flight.callsign,
  };
}

function toPressureAltitudeFt(altFt: number, qnhHpa: number): number {
  const correctionFt = (STANDARD_PRESSURE_HPA - qnhHpa) * FT_PER_HPA * Math.max(0, 1 - altFt / TRANSITION_ALTITUDE_FT);
  return Math.round((altFt + correctionFt) / ALTITUDE_RESOLUTION_FT) * ALTITUDE_RESOLUTION_FT;
}
