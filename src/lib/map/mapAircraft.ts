import type { AircraftPosition } from '@/services/api/generated';

/** A position from the server, or one from a link or a follow, which may lack its time and everything else. */
export type MapAircraft = Omit<AircraftPosition, 'seenAt'> & { seenAt: string | null };

export type LastKnownPosition = Pick<MapAircraft, 'icao24' | 'lat' | 'lon'> & Partial<MapAircraft>;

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

function getSeenAtMs({ seenAt }: MapAircraft): number {
  return seenAt === null ? -Infinity : Date.parse(seenAt);
}

/** Returns the most recent of several positions of one aircraft; the earlier element wins a tie. */
export function findNewestPosition(positions: readonly (MapAircraft | null | undefined)[]): MapAircraft | null {
  let newest: MapAircraft | null = null;
  for (const position of positions) {
    if (position && (newest === null || getSeenAtMs(position) > getSeenAtMs(newest))) newest = position;
  }
  return newest;
}
