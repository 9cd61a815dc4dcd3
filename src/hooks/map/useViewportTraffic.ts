import { useMemo } from 'react';

import { useFollowedPositions } from '@/hooks/follows/useFollowedPositions';
import type { Coordinates } from '@/lib/geo/greatCircle';
import { getViewportRadiusNm, type MapViewport } from '@/lib/map/camera';
import { buildAreaOutline, type MapLine } from '@/lib/map/lines';
import type { MapAircraft } from '@/lib/map/mapAircraft';
import { getTrafficArea } from '@/lib/map/trafficArea';
import { updateFollowed } from '@/lib/map/trafficMarkers';
import { useSettingsStore } from '@/stores/settingsStore';

import { useTraffic, type Traffic } from './useTraffic';

interface ViewportTraffic {
  traffic: Traffic;
  followed: MapAircraft[];
  /** Both `traffic` and `followed`. */
  knownAircraft: MapAircraft[];
  /** The edge of the loaded area, when the viewport reaches beyond it. */
  areaOutline: MapLine | null;
}

/** Below this ratio of viewport to area, only slivers of the outline would show, in the corners. */
const MIN_OUTLINE_RATIO = 1.25;

export function useViewportTraffic(center: Coordinates, viewport: MapViewport, isVisible: boolean): ViewportTraffic {
  const radiusSettingNm = useSettingsStore((settings) => settings.mapRadiusNm);
  const area = useMemo(() => getTrafficArea(center, viewport, radiusSettingNm), [center, viewport, radiusSettingNm]);
  const traffic = useTraffic(area, isVisible);
  const followedPositions = useFollowedPositions();

  const followed = useMemo(
    () => updateFollowed(followedPositions, traffic.aircraft),
    [followedPositions, traffic.aircraft],
  );
  const knownAircraft = useMemo(() => [...followed, ...traffic.aircraft], [followed, traffic.aircraft]);
  const areaOutline = useMemo(
    () => (getViewportRadiusNm(viewport) > area.nm * MIN_OUTLINE_RATIO ? buildAreaOutline(area) : null),
    [viewport, area],
  );
  return { traffic, followed, knownAircraft, areaOutline };
}
