import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { getDisplayPosition } from '@/lib/map/deadReckoning';
import { buildGreatCircleLine, buildTrailHead, buildTrailLines, type MapLine } from '@/lib/map/lines';
import { createSelectedMarker, type AircraftMarker } from '@/lib/map/markers';
import { getNowMs } from '@/stores/clockStore';

import type { SelectedAircraft } from './useSelectedAircraft';

interface SelectedLayer {
  marker: AircraftMarker | null;
  lines: MapLine[];
}

/** The shared clock ticks once a second, which is too coarse for motion. */
const FRAME_INTERVAL_MS = 200;

function getFrameTimeMs(): number {
  return Math.floor(getNowMs() / FRAME_INTERVAL_MS) * FRAME_INTERVAL_MS;
}

/** Returns the selected aircraft's marker, trail and remaining route, which move between polls while `isVisible`. */
export function useSelectedLayer(selected: SelectedAircraft | null, isVisible: boolean): SelectedLayer {
  const position = selected?.position;
  const trail = selected?.detail?.trail;
  const destination = selected?.detail?.route?.destination;
  const trailLines = useMemo(() => buildTrailLines(trail ?? []), [trail]);

  const isAnimating = isVisible && Boolean(position);
  const subscribeToFrames = useCallback(
    (onFrame: () => void) => {
      const timer = isAnimating ? setInterval(onFrame, FRAME_INTERVAL_MS) : undefined;
      return () => clearInterval(timer);
    },
    [isAnimating],
  );
  const frameTimeMs = useSyncExternalStore(subscribeToFrames, getFrameTimeMs);

  if (!position) return { marker: null, lines: [] };

  const displayPosition = getDisplayPosition(position, frameTimeMs);
  const trailEnd = trail?.at(-1);
  const lines = [...trailLines];
  if (trailEnd) lines.push(buildTrailHead(trailEnd, displayPosition, position.seenAt));
  if (destination && !position.onGround)
    lines.push(buildGreatCircleLine('route', 'guide', displayPosition, destination));
  return { marker: { ...createSelectedMarker(position, frameTimeMs), ...displayPosition }, lines };
}
