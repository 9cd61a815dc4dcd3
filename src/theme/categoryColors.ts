import type { FlightCategory } from '@/services/api/generated';
import type { ColorName } from './colors';

const CATEGORY_COLORS: Record<FlightCategory, ColorName> = { VFR: 'good', MVFR: 'info', IFR: 'urgent', LIFR: 'severe' };

/** An unknown category, and that of an old report, is grey. */
export function getCategoryColor(category: FlightCategory | null, isOld = false): ColorName {
  return category === null || isOld ? 'secondary' : CATEGORY_COLORS[category];
}
