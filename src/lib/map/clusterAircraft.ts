import Supercluster from 'supercluster';

import type { MapAircraft } from './mapAircraft';
import type { ClusterMarker } from './markers';
import { TILE_SIZE_PT } from './mercator';

interface ClusteredAircraft {
  unclustered: readonly MapAircraft[];
  clusters: ClusterMarker[];
}

/** Above this zoom, aircraft are clustered only to stay within the marker limit. */
const MAX_CLUSTER_ZOOM = 6;
const INITIAL_RADIUS_PT = 40;
const RADIUS_GROWTH_FACTOR = 1.5;
const MIN_CLUSTER_SIZE = 3;
const WORLD_BOUNDS: [number, number, number, number] = [-180, -90, 180, 90];

function clusterWithRadius(aircraft: readonly MapAircraft[], zoom: number, radiusPt: number): ClusteredAircraft {
  // One level at zoom 0 with a scaled radius serves a fractional zoom, and avoids indexing the levels not shown.
  const index = new Supercluster<{ aircraft: MapAircraft }, { lowestAddress: string }>({
    maxZoom: 0,
    extent: TILE_SIZE_PT,
    radius: radiusPt / 2 ** zoom,
    minPoints: MIN_CLUSTER_SIZE,
    map: (member) => ({ lowestAddress: member.aircraft.icao24 }),
    reduce(cluster, { lowestAddress }) {
      if (lowestAddress < cluster.lowestAddress) cluster.lowestAddress = lowestAddress;
    },
  }).load(
    aircraft.map((member) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [member.lon, member.lat] },
      properties: { aircraft: member },
    })),
  );

  const unclustered: MapAircraft[] = [];
  const clusters: ClusterMarker[] = [];
  for (const { properties, geometry } of index.getClusters(WORLD_BOUNDS, 0)) {
    if ('aircraft' in properties) {
      unclustered.push(properties.aircraft);
    } else {
      const [lon = 0, lat = 0] = geometry.coordinates;
      clusters.push({ id: properties.lowestAddress, lat, lon, aircraftCount: properties.point_count });
    }
  }
  return { unclustered, clusters };
}

/** Returns at most `maxMarkerCount` aircraft and clusters together, or two if `maxMarkerCount` is lower. */
export function clusterAircraft(
  aircraft: readonly MapAircraft[],
  zoom: number,
  maxMarkerCount: number,
): ClusteredAircraft {
  if (zoom > MAX_CLUSTER_ZOOM && aircraft.length <= maxMarkerCount) return { unclustered: aircraft, clusters: [] };

  const limit = Math.max(maxMarkerCount, MIN_CLUSTER_SIZE - 1);
  for (let radiusPt = INITIAL_RADIUS_PT; ; radiusPt *= RADIUS_GROWTH_FACTOR) {
    const result = clusterWithRadius(aircraft, zoom, radiusPt);
    if (result.unclustered.length + result.clusters.length <= limit) return result;
  }
}
