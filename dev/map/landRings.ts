import { once } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { feature } from 'topojson-client';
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
// The detailed atlas is 3.6 MB, so it loads only when the map first zooms in.
const loadDetailedRings = once(async () => decodeRings((await import('./detailedTopology')).detailedTopology));

/** Returns the outlines of all countries, from Natural Earth. */
export function useLandRings(zoom: number): LandRing[] {
  const [detailedRings, setDetailedRings] = useState<LandRing[] | null>(null);
  const needsDetail = zoom >= MIN_DETAILED_ZOOM;
  useEffect(() => {
    if (needsDetail) loadDetailedRings().then(setDetailedRings, console.warn);
  }, [needsDetail]);
  return needsDetail && detailedRings ? detailedRings : getCoarseRings();
}
