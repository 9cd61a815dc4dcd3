import { compact, maxBy } from 'es-toolkit';

import type { AircraftPosition } from '@/services/api/generated';

/** A position from the server, or one from a link or a follow, which may lack its time and everything else. */
export type MapAircraft = Omit<AircraftPosition, 'seenAt'> & { seenAt: string | null };

type LastKnownPosition = Pick<MapAircraft, 'icao24' | 'lat' | 'lon'> & Partial<MapAircraft>;

export function createMapAircraft(position: LastKnownPosition): MapAircraft {
  return {
    registration: null,
    callsign: null,
    type: null,
    altFt: null,
    gsKt: null,
    trackDeg: null,
    vsFpm: null,
    onGround: false,
    seenAt: null,
    ...position,
  };
}

export function getAircraftName({ callsign, registration }: Pick<MapAircraft, 'callsign' | 'registration'>): string {
  return callsign ?? registration ?? 'Unidentified aircraft';
}

/** A position from a link or a follow lacks altitude, speed and track. It replaces a full one only when this much newer. */
const BARE_POSITION_PENALTY_MS = 30_000;

function getRankMs({ seenAt, altFt, gsKt, trackDeg }: MapAircraft): number {
  if (seenAt === null) return 0;
  const isBare = altFt === null && gsKt === null && trackDeg === null;
  return Date.parse(seenAt) - (isBare ? BARE_POSITION_PENALTY_MS : 0);
}

/**
 * Returns the most recent of several positions of one aircraft; the earlier element wins a tie. A registration,
 * callsign or type that it lacks comes from the others.
 */
export function combinePositions(candidates: readonly (MapAircraft | null | undefined)[]): MapAircraft | null {
  const positions = compact(candidates);
  const newest = maxBy(positions, getRankMs);
  if (!newest) return null;
  const findValue = (field: 'registration' | 'callsign' | 'type'): string | null =>
    [newest, ...positions].find((position) => position[field] !== null)?.[field] ?? null;
  return {
    ...newest,
    registration: findValue('registration'),
    callsign: findValue('callsign'),
    type: findValue('type'),
  };
}
