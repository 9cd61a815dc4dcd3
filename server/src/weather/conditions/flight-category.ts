import type { Conditions, FlightCategory } from './conditions.schema.js';
import { isCeilingProvenAbove } from './sky.js';
import { METRES_PER_STATUTE_MILE } from './units.js';

const LIFR_CEILING_FT = 500;
const IFR_CEILING_FT = 1000;
const MVFR_CEILING_FT = 3000;

// Rounded like `visibilityM`, so that exactly 1, 3 and 5 SM compare as equal to their limits.
const LIFR_VISIBILITY_M = Math.round(METRES_PER_STATUTE_MILE);
const IFR_VISIBILITY_M = Math.round(3 * METRES_PER_STATUTE_MILE);
const MVFR_VISIBILITY_M = Math.round(5 * METRES_PER_STATUTE_MILE);

const QUALIFIER_OFFSET_M = { lessThan: -1, moreThan: 1 };
const CATEGORIES_BELOW_VFR: FlightCategory[] = ['LIFR', 'IFR', 'MVFR'];

/** Returns null unless the known values prove a category: VFR needs both visibility and sky. */
export function getFlightCategory(conditions: Conditions): FlightCategory | null {
  return getWorstCategory([getCeilingCategory(conditions), getVisibilityCategory(conditions)]);
}

/** An unknown (null) category ranks worse than VFR and better than every other. */
export function getWorstCategory(categories: (FlightCategory | null)[]): FlightCategory | null {
  const worstKnown = CATEGORIES_BELOW_VFR.find((category) => categories.includes(category));
  return worstKnown ?? (categories.includes(null) ? null : 'VFR');
}

function getCeilingCategory(conditions: Conditions): FlightCategory | null {
  const ceilingFt = conditions.ceilingFt ?? Infinity;
  if (ceilingFt < LIFR_CEILING_FT) return 'LIFR';
  if (ceilingFt < IFR_CEILING_FT) return 'IFR';
  if (ceilingFt <= MVFR_CEILING_FT) return 'MVFR';
  return isCeilingProvenAbove(conditions, MVFR_CEILING_FT) ? 'VFR' : null;
}

function getVisibilityCategory({ visibilityM, visibilityQualifier }: Conditions): FlightCategory | null {
  if (visibilityM === null) return null;
  const boundM = visibilityM + (visibilityQualifier ? QUALIFIER_OFFSET_M[visibilityQualifier] : 0);
  if (boundM < LIFR_VISIBILITY_M) return 'LIFR';
  if (boundM < IFR_VISIBILITY_M) return 'IFR';
  return boundM <= MVFR_VISIBILITY_M ? 'MVFR' : 'VFR';
}
