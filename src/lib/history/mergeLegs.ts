import { partition, sortBy, sumBy } from 'es-toolkit';
import { MINUTE_MS } from '@/lib/format/time';
import { getDistanceNm } from '@/lib/geo/greatCircle';
import type { Leg, LegState } from '@/services/api/generated/types.gen';

/** Two traces of one flight can differ by this much at an end, because the server trims the runway roll. */
const EDGE_TOLERANCE_MS = MINUTE_MS;
const STATE_RANKS: Record<LegState, number> = { inFlight: 0, lost: 1, probablyLanded: 2, landed: 3 };

export interface TimeInterval {
  startMs: number;
  endMs: number;
}

export function getLegInterval({ firstSeenAt, lastSeenAt }: Leg): TimeInterval {
  return { startMs: Date.parse(firstSeenAt), endMs: Date.parse(lastSeenAt) };
}

export function isOverlapping(first: TimeInterval, second: TimeInterval): boolean {
  return first.startMs <= second.endMs && second.startMs <= first.endMs;
}

export function isLegFinished({ state }: Pick<Leg, 'state'>): boolean {
  return state === 'landed' || state === 'probablyLanded';
}

/** Merges one airframe's legs by time overlap, and returns them oldest first. A stored leg keeps its `id`. */
export function mergeLegs(storedLegs: readonly Leg[], fetchedLegs: readonly Leg[]): Leg[] {
  return fetchedLegs.reduce(mergeLeg, sortLegs(storedLegs));
}

function sortLegs(legs: readonly Leg[]): Leg[] {
  return sortBy(legs, [(leg) => Date.parse(leg.firstSeenAt)]);
}

function mergeLeg(legs: Leg[], fetched: Leg): Leg[] {
  const interval = getLegInterval(fetched);
  const [[stored], otherLegs] = partition(legs, (leg) => isOverlapping(getLegInterval(leg), interval));
  if (!stored) return sortLegs([...legs, fetched]);
  if (isOutdated(fetched, stored)) return legs;
  if (!hasLostStart(fetched, stored)) return sortLegs([...otherLegs, { ...fetched, id: stored.id }]);
  return stored.state === 'landed' ? legs : sortLegs([...otherLegs, joinLegs(stored, fetched)]);
}

/** True when `fetched` has no later position than `stored`, and knows less about the end of the flight. */
function isOutdated(fetched: Leg, stored: Leg): boolean {
  const advanceMs = getLegInterval(fetched).endMs - getLegInterval(stored).endMs;
  return advanceMs <= EDGE_TOLERANCE_MS && STATE_RANKS[fetched.state] < STATE_RANKS[stored.state];
}

/** True when the trace window has moved past the start that `stored` holds. */
function hasLostStart(fetched: Leg, stored: Leg): boolean {
  const lostTimeMs = getLegInterval(fetched).startMs - getLegInterval(stored).startMs;
  return lostTimeMs > EDGE_TOLERANCE_MS || (fetched.isStartTruncated && !stored.isStartTruncated);
}

/** Takes the departure from `start`, and everything from the first position of `end` onwards from `end`. */
function joinLegs(start: Leg, end: Leg): Leg {
  const isBeforeEnd = ({ at }: { at: string }): boolean => Date.parse(at) < Date.parse(end.firstSeenAt);
  const startTrack = start.track.filter(isBeforeEnd);
  const track = [...startTrack, ...end.track];
  const startDistanceNm = sumBy(startTrack, (point, index) => getDistanceNm(point, track[index + 1] ?? point));
  // A cut during the climb gives `end` an extrapolated takeoff, which `start` has already.
  const phases = [...start.phases.filter(isBeforeEnd), ...end.phases.filter((change) => !isBeforeEnd(change))];
  return {
    ...start,
    callsign: start.callsign ?? end.callsign,
    toIcao: end.toIcao,
    onAt: end.onAt,
    isOnAtEstimated: end.isOnAtEstimated,
    lastSeenAt: end.lastSeenAt,
    state: end.state,
    phases: phases.filter(({ phase }, index) => phase !== phases[index - 1]?.phase),
    distanceNm: Math.round(startDistanceNm) + end.distanceNm,
    track,
  };
}
