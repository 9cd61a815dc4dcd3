import { compact, uniqBy } from 'es-toolkit';
import type { Coordinates } from '@/lib/geo/greatCircle';
import type { LabelMarker } from '@/lib/map/markers';
import type { Leg } from '@/services/api/generated/types.gen';
import { findLegAirport } from './legText';

function createEndLabel(icao: string | null, point: Coordinates | undefined, fallback: string): LabelMarker | null {
  const position = findLegAirport(icao) ?? point;
  if (!position) return null;
  const title = icao ?? fallback;
  return {
    kind: 'airport',
    code: title,
    lat: position.lat,
    lon: position.lon,
    title,
    status: null,
    category: null,
    detail: null,
    accessibilityLabel: title,
  };
}

/** Labels each end of a leg with its airport, or else marks where the track starts or ends. */
export function createTrackLabels({ fromIcao, toIcao, track }: Leg): LabelMarker[] {
  const labels = [createEndLabel(fromIcao, track[0], 'First seen'), createEndLabel(toIcao, track.at(-1), 'Last seen')];
  return uniqBy(compact(labels), ({ code }) => code);
}
