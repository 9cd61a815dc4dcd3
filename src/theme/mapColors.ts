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

/** Lifts a control off the map in both palettes. */
export const MAP_CONTROL_SHADOW = '0 2px 10px #0A0A0F24';

export const MAP_COLORS: Record<PaletteName, MapColors> = {
  dim: {
    land: '#1C1F2C',
    water: '#0B0F1C',
    border: '#373C52',
    road: '#232634',
    runway: '#6A708A',
    placeName: '#8B8FA3',
    altitude: { ground: '#9296A8', low: '#6EE7A8', medium: '#5FD4F0', high: '#7FA2FF', veryHigh: '#E59BF5' },
  },
  bright: {
    land: '#F1F2F6',
    water: '#CFDDF1',
    border: '#BCC4D6',
    road: '#E0E2EA',
    runway: '#8E94A8',
    placeName: '#5C6072',
    altitude: { ground: '#6F7385', low: '#12874C', medium: '#087F9E', high: '#3558D8', veryHigh: '#A336BE' },
  },
};
