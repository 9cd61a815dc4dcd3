import type { Conditions, ValueQualifier } from './conditions.schema.js';
import { matchGroups } from './groups.js';
import { METRES_PER_STATUTE_MILE } from './units.js';

export type Visibility = Pick<Conditions, 'visibilityM' | 'visibilityQualifier'>;

const METRES = String.raw`(?<metres>\d{4})(?:NDV|M|[NS]?[EW]?)`;
const KILOMETRES = String.raw`(?<kilometres>\d{1,2})KM`;
const MILES = String.raw`(?<miles>\d{1,3})SM`;
const FRACTIONAL_MILES = String.raw`(?<wholeMiles>\d)?(?<numerator>\d)/(?<denominator>2|4|8|16)SM`;
const VISIBILITY_GROUP = new RegExp(`^(?<qualifier>[MP])?(?:${METRES}|${KILOMETRES}|${MILES}|${FRACTIONAL_MILES})$`);

const TEN_KILOMETRES_OR_MORE: Visibility = { visibilityM: 10_000, visibilityQualifier: 'moreThan' };

/** Decodes the first visibility group; a second one is the minimum in one direction. */
export function decodeVisibility(groups: string[]): Visibility | null {
  if (groups.includes('CAVOK')) return TEN_KILOMETRES_OR_MORE;

  const [visibility] = matchGroups(groups, VISIBILITY_GROUP);
  if (!visibility) return null;
  if (visibility.metres === '9999') return TEN_KILOMETRES_OR_MORE;
  return {
    visibilityM: Math.round(convertToMetres(visibility)),
    visibilityQualifier: decodeQualifier(visibility.qualifier),
  };
}

export function decodeQualifier(code: string | undefined): ValueQualifier | null {
  if (code === 'M') return 'lessThan';
  return code === 'P' ? 'moreThan' : null;
}

function convertToMetres(visibility: Partial<Record<string, string>>): number {
  const { metres, kilometres, miles, wholeMiles = '0', numerator, denominator } = visibility;
  if (metres) return Number(metres);
  if (kilometres) return Number(kilometres) * 1000;
  if (miles) return Number(miles) * METRES_PER_STATUTE_MILE;
  return (Number(wholeMiles) + Number(numerator) / Number(denominator)) * METRES_PER_STATUTE_MILE;
}
