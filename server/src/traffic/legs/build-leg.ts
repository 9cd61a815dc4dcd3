import { createHash } from 'node:crypto';
import { countBy, maxBy, sumBy } from 'es-toolkit';
import { getDistanceNm } from '../../airports/geo.js';
import type { AirportLocator } from '../geometry/airport-proximity.js';
import { formatTime, formatUtcDate } from '../position-format.js';
import type { Leg } from '../traffic.schema.js';
import { listPhases } from './list-phases.js';
import { simplifyTrack } from './simplify-track.js';
import type { TracedFlight } from './trace-flights.js';
import { getLastSample, type Track } from './track-edge.js';

const MAX_TRACK_POINT_COUNT = 24;

export function buildLeg(icao24: string, flight: TracedFlight, airports: AirportLocator): Leg {
  const { track, departure, arrival, state } = flight;
  const firstSeenAt = formatTime(track[0].timeMs);
  return {
    id: createLegId(icao24, firstSeenAt),
    icao24,
    date: formatUtcDate(departure?.timeMs ?? track[0].timeMs),
    callsign: findMostFrequentCallsign(track),
    fromIcao: departure?.airport?.icao ?? null,
    toIcao: arrival?.airport?.icao ?? null,
    offAt: departure && formatTime(departure.timeMs),
    isOffAtEstimated: departure?.isEstimated ?? false,
    onAt: arrival && formatTime(arrival.timeMs),
    isOnAtEstimated: arrival?.isEstimated ?? false,
    firstSeenAt,
    lastSeenAt: formatTime(getLastSample(track).timeMs),
    state,
    isStartTruncated: departure === null,
    phases: listPhases(flight, airports),
    distanceNm: Math.round(sumBy(track, (sample, index) => getDistanceNm(track[index - 1] ?? sample, sample))),
    track: simplifyTrack(track, MAX_TRACK_POINT_COUNT),
  };
}

/** Returns a name-based UUID (version 8), so that the same trace always gives the same identifier. */
function createLegId(icao24: string, firstSeenAt: string): string {
  const hex = createHash('sha256').update(`${icao24} ${firstSeenAt}`).digest('hex');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}

function findMostFrequentCallsign(track: Track): string | null {
  const callsigns = track.flatMap(({ callsign }) => callsign ?? []);
  const counts = Object.entries(countBy(callsigns, (callsign) => callsign));
  return maxBy(counts, ([, count]) => count)?.[0] ?? null;
}
