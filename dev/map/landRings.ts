import { once } from 'es-toolkit';
import { feature } from 'topojson-client';
import detailedTopology from 'world-atlas/countries-10m.json';
import coarseTopology from 'world-atlas/countries-50m.json';

import { projectPathToWorld, type WorldPoint } from '@/lib/map/mercator';

export interface WorldBounds {
  west: number;
  east: number;
  north: number;
  south: number;
}

export interface LandRing extends WorldBounds {
  points: WorldPoint[];
}

const MIN_DETAILED_ZOOM = 5.5;

function createRing(positions: number[][]): LandRing {
  const points = projectPathToWorld(positions.map(([lon = 0, lat = 0]) => ({ lat, lon })));
  const [first, last] = [points[0], points.at(-1)];
  // Antarctica circles the pole, so its ends are a world apart; it is closed along the southern edge.
  if (first && last && Math.abs(last.x - first.x) > 0.5) points.push({ x: last.x, y: 1 }, { x: first.x, y: 1 });

  const ring = { points, west: Infinity, east: -Infinity, north: Infinity, south: -Infinity };
  for (const { x, y } of points) {
    ring.west = Math.min(ring.west, x);
    ring.east = Math.max(ring.east, x);
    ring.north = Math.min(ring.north, y);
    ring.south = Math.max(ring.south, y);
  }
  return ring;
}

function decodeRings(topology: CountryTopology): LandRing[] {
  return feature(topology, topology.objects.countries).features.flatMap(({ geometry }) => {
    if (geometry?.type === 'Polygon') return geometry.coordinates.map(createRing);
    return geometry?.type === 'MultiPolygon' ? geometry.coordinates.flat().map(createRing) : [];
  });
}

const getCoarseRings = once(() => decodeRings(coarseTopology));
const getDetailedRings = once(() => decodeRings(detailedTopology));

/** Returns the outlines of all countries, from Natural Earth. */
export function getLandRings(zoom: number): LandRing[] {
  return zoom < MIN_DETAILED_ZOOM ? getCoarseRings() : getDetailedRings();
}
