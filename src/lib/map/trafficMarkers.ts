import { isInViewport, type MapViewport } from './camera';
import { clusterAircraft } from './clusterAircraft';
import { combinePositions, type MapAircraft } from './mapAircraft';
import { createAircraftMarker, type AircraftMarker, type ClusterMarker } from './markers';
import { getPositionFreshness } from './positionAge';

export interface TrafficMarkersInput {
  traffic: readonly MapAircraft[];
  /** Never clustered, and kept whatever their age. */
  followed: readonly MapAircraft[];
  /** Left out, because the selected aircraft has a marker of its own. */
  selectedIcao24: string | null;
  viewport: MapViewport;
  /** The number of other markers on the map, which count against the limit. */
  otherMarkerCount: number;
  nowMs: number;
}

interface TrafficMarkers {
  aircraft: AircraftMarker[];
  clusters: ClusterMarker[];
}

const MAX_MARKER_COUNT = 200;
/** Markers just outside the viewport are mounted, so that a short pan reveals no empty strip. */
const CULLING_MARGIN_PT = 64;
/** Further out, an airport's ground traffic is an unreadable pile. */
const MIN_GROUND_TRAFFIC_ZOOM = 9.5;

/** Returns `followed` with each position replaced by the one in `traffic` where that is newer. */
export function updateFollowed(followed: readonly MapAircraft[], traffic: readonly MapAircraft[]): MapAircraft[] {
  const byAddress = new Map(followed.map((aircraft) => [aircraft.icao24, aircraft]));
  for (const aircraft of traffic) {
    const known = byAddress.get(aircraft.icao24);
    if (known) byAddress.set(aircraft.icao24, combinePositions([aircraft, known]) ?? known);
  }
  return [...byAddress.values()];
}

export function buildTrafficMarkers(input: TrafficMarkersInput): TrafficMarkers {
  const { traffic, followed, selectedIcao24, viewport, otherMarkerCount, nowMs } = input;
  const followedAddresses = new Set(followed.map(({ icao24 }) => icao24));
  const isShown = (aircraft: MapAircraft): boolean =>
    aircraft.icao24 !== selectedIcao24 && isInViewport(viewport, aircraft, CULLING_MARGIN_PT);

  const shownFollowed = followed.filter(isShown);
  const shownTraffic = traffic.filter(
    (aircraft) =>
      isShown(aircraft) &&
      (!aircraft.onGround || viewport.zoom >= MIN_GROUND_TRAFFIC_ZOOM) &&
      !followedAddresses.has(aircraft.icao24) &&
      getPositionFreshness(aircraft.seenAt, nowMs) !== 'expired',
  );
  const maxMarkerCount = MAX_MARKER_COUNT - otherMarkerCount - shownFollowed.length;
  const { unclustered, clusters } = clusterAircraft(shownTraffic, viewport.zoom, maxMarkerCount);

  return {
    aircraft: [...unclustered, ...shownFollowed].map((aircraft) => createAircraftMarker(aircraft, nowMs)),
    clusters,
  };
}
