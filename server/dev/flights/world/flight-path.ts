import type { Airport, RunwayEnd } from '../../../src/airports/airport.js';
import { normalizeSignedDeg } from '../../../src/airports/angles.js';
import { type Coordinates, getBearingDeg, getDestinationPoint, getDistanceNm } from '../../../src/airports/geo.js';

export interface AirportRunway {
  airport: Airport;
  runway: RunwayEnd;
}

const LIFT_OFF_NM = 0.9;
const TOUCHDOWN_NM = 0.25;
const CLIMB_OUT_NM = 6;
const FINAL_APPROACH_NM = 12;
const TURN_DEG_PER_NM = 20;
const EN_ROUTE_STEP_NM = 5;

export function getRunwayPoint({ airport, runway }: AirportRunway, distanceFromThresholdNm: number): Coordinates {
  return getDestinationPoint(runway.threshold ?? airport, runway.trueHeadingDeg, distanceFromThresholdNm);
}

/** Returns the points from lift-off to touchdown: both extended centrelines, two turns and a great circle. */
export function buildFlightPath(departure: AirportRunway, arrival: AirportRunway): Coordinates[] {
  const liftOff = getRunwayPoint(departure, LIFT_OFF_NM);
  const touchdown = getRunwayPoint(arrival, TOUCHDOWN_NM);
  const outbound = buildTerminalPath(liftOff, departure.runway.trueHeadingDeg, CLIMB_OUT_NM, touchdown);
  // The approach is a departure from the touchdown point in the opposite direction, reversed.
  const inbound = buildTerminalPath(touchdown, arrival.runway.trueHeadingDeg + 180, FINAL_APPROACH_NM, liftOff);
  const enRoute = buildGreatCircle(outbound.at(-1) ?? liftOff, inbound.at(-1) ?? touchdown);
  return [...outbound, ...enRoute, ...inbound.toReversed()];
}

/** Flies straight for `straightNm`, then turns towards `target`, in steps of 1 NM. */
function buildTerminalPath(
  start: Coordinates,
  courseDeg: number,
  straightNm: number,
  target: Coordinates,
): Coordinates[] {
  const points = Array.from({ length: straightNm }, (_, distanceNm) =>
    getDestinationPoint(start, courseDeg, distanceNm),
  );
  let position = getDestinationPoint(start, courseDeg, straightNm);
  for (let headingDeg = courseDeg; ;) {
    points.push(position);
    const remainingTurnDeg = normalizeSignedDeg(getBearingDeg(position, target) - headingDeg);
    if (Math.abs(remainingTurnDeg) <= TURN_DEG_PER_NM) return points;
    headingDeg += Math.sign(remainingTurnDeg) * TURN_DEG_PER_NM;
    position = getDestinationPoint(position, headingDeg, 1);
  }
}

/** Returns the points between `from` and `to`, without either end. */
function buildGreatCircle(from: Coordinates, to: Coordinates): Coordinates[] {
  const distanceNm = getDistanceNm(from, to);
  const bearingDeg = getBearingDeg(from, to);
  const stepCount = Math.ceil(distanceNm / EN_ROUTE_STEP_NM);
  return Array.from({ length: stepCount - 1 }, (_, index) =>
    getDestinationPoint(from, bearingDeg, ((index + 1) * distanceNm) / stepCount),
  );
}
