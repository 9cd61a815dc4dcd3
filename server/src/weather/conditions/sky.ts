import type { CloudLayer, Conditions, DecodedGroup } from './conditions.schema.js';
import { matchGroups } from './groups.js';

export type Sky = Pick<Conditions, 'clouds' | 'ceilingFt' | 'clearSky'>;

// The pattern accepts any ending, so that a layer with a garbled base is unmeasured and not absent.
const CLOUD_GROUP = /^(?<cover>FEW|SCT|BKN|OVC|VV|\/{3})(?:(?<base>\d{3})(?!\d)|\/{0,3})(?<type>CB|TCU)?/;
const COVERS = ['FEW', 'SCT', 'BKN', 'OVC', 'VV'] as const;
const CLOUD_TYPES = ['CB', 'TCU'] as const;
const CEILING_COVERS = new Set<CloudLayer['cover']>(['BKN', 'OVC', 'VV']);
const FEET_PER_BASE_UNIT = 100;

export const NO_SIGNIFICANT_CLOUD: DecodedGroup = { code: 'NSC', description: 'No significant cloud' };

const CLEAR_SKY_GROUPS: DecodedGroup[] = [
  { code: 'CAVOK', description: 'Ceiling and visibility OK' },
  { code: 'SKC', description: 'Sky clear' },
  { code: 'CLR', description: 'Clear below 12,000 ft' },
  { code: 'NCD', description: 'No cloud detected' },
  NO_SIGNIFICANT_CLOUD,
];

/** Returns null if `groups` report nothing about the sky. */
export function decodeSky(groups: string[]): Sky | null {
  const clouds = matchGroups(groups, CLOUD_GROUP)
    .map(createLayer)
    .filter(({ cover, baseFt, type }) => cover !== null || baseFt !== null || type !== null);
  if (clouds.length > 0) return { clouds, ceilingFt: findCeilingFt(clouds), clearSky: null };

  const clearSky = CLEAR_SKY_GROUPS.find(({ code }) => groups.includes(code));
  return clearSky ? { clouds, ceilingFt: null, clearSky } : null;
}

/** Tells whether the measured layers rule out a ceiling at or below `heightFt`. */
export function isCeilingProvenAbove({ clouds, clearSky }: Sky, heightFt: number): boolean {
  // A bare CB or TCU annotates the other layers; it is not a layer of its own.
  const layers = clouds.filter(({ cover, baseFt }) => cover !== null || baseFt !== null);
  if (layers.length === 0) return clearSky !== null;

  const possibleCeiling = layers.find(({ cover }) => cover === null || CEILING_COVERS.has(cover));
  return possibleCeiling === undefined || (possibleCeiling.baseFt ?? 0) > heightFt;
}

function createLayer({ cover, base, type }: Partial<Record<string, string>>): CloudLayer {
  const baseFt = Number(base) * FEET_PER_BASE_UNIT;
  return {
    cover: COVERS.find((candidate) => candidate === cover) ?? null,
    baseFt: Number.isNaN(baseFt) ? null : baseFt,
    type: CLOUD_TYPES.find((candidate) => candidate === type) ?? null,
  };
}

function findCeilingFt(clouds: CloudLayer[]): number | null {
  const ceilings = clouds.filter(({ cover }) => CEILING_COVERS.has(cover)).flatMap(({ baseFt }) => baseFt ?? []);
  return ceilings.toSorted((first, second) => first - second)[0] ?? null;
}
