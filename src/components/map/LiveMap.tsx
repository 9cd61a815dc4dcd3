import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';

import type { SelectedAircraft } from '@/hooks/map/useSelectedAircraft';
import { useSelectedLayer } from '@/hooks/map/useSelectedLayer';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { SECOND_MS } from '@/lib/format/time';
import type { MapViewport } from '@/lib/map/camera';
import type { MapLine } from '@/lib/map/lines';
import type { MapAircraft } from '@/lib/map/mapAircraft';
import { createAgeLabel, type LabelMarker } from '@/lib/map/markers';
import { getPositionFreshness } from '@/lib/map/positionAge';
import { buildTrafficMarkers } from '@/lib/map/trafficMarkers';
import { selectVisibleLabels } from '@/lib/map/visibleLabels';
import type { MapSurfaceProps } from '@/services/map/mapSurface';

type DerivedProp = 'aircraft' | 'selectedAircraft' | 'clusters' | 'labels' | 'lines' | 'onAircraftPress';

interface LiveMapProps extends Omit<MapSurfaceProps, DerivedProp> {
  viewport: MapViewport;
  traffic: readonly MapAircraft[];
  followed: readonly MapAircraft[];
  selected: SelectedAircraft | null;
  airportLabels: readonly LabelMarker[];
  areaOutline: MapLine | null;
  isVisible: boolean;
  onAircraftSelect: (aircraft: MapAircraft) => void;
}

const AGEING_INTERVAL_MS = 5 * SECOND_MS;
/** The selected aircraft and the user's position. */
const RESERVED_MARKER_COUNT = 2;

/** Turns positions into the surface's markers. The clock's ticks re-render this component and not the screen. */
export function LiveMap(props: LiveMapProps): ReactElement {
  const {
    viewport,
    traffic,
    followed,
    selected,
    airportLabels,
    areaOutline,
    isVisible,
    onAircraftSelect,
    ...surfaceProps
  } = props;
  const { MapSurface } = useServices();
  const nowMs = useNow(AGEING_INTERVAL_MS);
  const selectedLayer = useSelectedLayer(selected, isVisible);
  const selectedIcao24 = selected?.icao24 ?? null;

  const ageLabels = [...followed.filter(({ icao24 }) => icao24 !== selectedIcao24), selected?.position].flatMap(
    (aircraft) =>
      aircraft && getPositionFreshness(aircraft.seenAt, nowMs) === 'expired' ? [createAgeLabel(aircraft, nowMs)] : [],
  );
  const labels = selectVisibleLabels([...ageLabels, ...airportLabels], viewport);

  const otherMarkerCount = labels.length + RESERVED_MARKER_COUNT;
  const markers = useMemo(
    () => buildTrafficMarkers({ traffic, followed, selectedIcao24, viewport, otherMarkerCount, nowMs }),
    [traffic, followed, selectedIcao24, viewport, otherMarkerCount, nowMs],
  );

  // The handler reads through a ref, because a new handler on every poll would re-render each marker.
  const latest = useRef({ traffic, followed, onAircraftSelect });
  useEffect(() => {
    latest.current = { traffic, followed, onAircraftSelect };
  });
  const handleAircraftPress = useCallback((icao24: string) => {
    const aircraft = [...latest.current.followed, ...latest.current.traffic].find((known) => known.icao24 === icao24);
    if (aircraft) latest.current.onAircraftSelect(aircraft);
  }, []);

  return (
    <MapSurface
      {...surfaceProps}
      {...markers}
      selectedAircraft={selectedLayer.marker}
      labels={labels}
      onAircraftPress={handleAircraftPress}
      lines={areaOutline ? [areaOutline, ...selectedLayer.lines] : selectedLayer.lines}
    />
  );
}
