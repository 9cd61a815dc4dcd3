import type { AirportRecord } from './readSourceTables';

/** Corrections to the source records, keyed by OurAirports `ident`. Remove one when the source has caught up. */
export const AIRPORT_OVERRIDES: Record<string, Partial<AirportRecord>> = {
  // Palm Beach reports its weather as KDJT. The keywords keep the former code searchable.
  KPBI: { icao_code: 'KDJT', keywords: 'KPBI, DJT' },
  YSWS: { name: 'Western Sydney International Airport' },
};
