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

function hasIdentity({ registration, callsign }: MapAircraft): boolean {
  return registration !== null || callsign !== null;
}

function getSeenAtMs({ seenAt }: MapAircraft): number {
  return seenAt === null ? 0 : Date.parse(seenAt);
}

/**
 * Returns the most recent of several positions of one aircraft; the earlier element wins a tie. A position from a link
 * has no registration, callsign or type, so those come from the others.
 */
export function combinePositions(candidates: readonly (MapAircraft | null | undefined)[]): MapAircraft | null {
  const positions = compact(candidates);
  const newest = maxBy(positions, getSeenAtMs);
  if (!newest) return null;
  const { registration, callsign, type } = [newest, ...positions].find(hasIdentity) ?? newest;
  return { ...newest, registration, callsign, type };
}
