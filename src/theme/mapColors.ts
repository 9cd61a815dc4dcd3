import type { AltitudeBand } from '@/lib/map/altitudeBands';

import type { PaletteName } from './colors';

export interface MapColors {
  land: string;
  water: string;
  border: string;
  road: string;
  runway: string;
  placeName: string;
  /** Amber is not a band: it marks an old position. */
  altitude: Record<AltitudeBand, string>;
}

export const MAP_COLORS: Record<PaletteName, MapColors> = {
  dim: {
    land: '#1A1C27',
    water: '#0B0E18',
    border: '#323648',
    road: '#232634',
    runway: '#6A708A',
    placeName: '#8B8FA3',
    altitude: { ground: '#9296A8', low: '#6EE7A8', medium: '#5FD4F0', high: '#7FA2FF', veryHigh: '#E59BF5' },
  },
  bright: {
    land: '#F7F7F9',
    water: '#D9E3F2',
    border: '#BCC4D6',
    road: '#E6E7EE',
    runway: '#8E94A8',
    placeName: '#5C6072',
    altitude: { ground: '#6F7385', low: '#12874C', medium: '#087F9E', high: '#3558D8', veryHigh: '#A336BE' },
  },
};
