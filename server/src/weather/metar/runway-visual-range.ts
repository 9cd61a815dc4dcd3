import { matchGroups } from '../conditions/groups.js';
import { METRES_PER_FOOT } from '../conditions/units.js';
import { decodeQualifier } from '../conditions/visibility.js';
import type { RunwayVisualRange } from './metar.schema.js';

const RVR_GROUP =
  /^R(?<runway>\d\d[LCR]?)\/(?<qualifier>[MP])?(?<range>\d{4})(?:V(?<maxQualifier>[MP])?(?<maxRange>\d{4}))?(?<unit>FT)?\/?(?<trend>[UDN])?$/;

const TRENDS: Partial<Record<string, RunwayVisualRange['trend']>> = { U: 'rising', D: 'falling', N: 'steady' };

export function decodeRunwayVisualRanges(groups: string[]): RunwayVisualRange[] {
  return matchGroups(groups, RVR_GROUP).map(
    ({ runway = '', qualifier, range, maxQualifier, maxRange, unit, trend }) => {
      const metresPerUnit = unit === 'FT' ? METRES_PER_FOOT : 1;
      return {
        runway,
        rangeM: Math.round(Number(range) * metresPerUnit),
        qualifier: decodeQualifier(qualifier),
        maxRangeM: maxRange ? Math.round(Number(maxRange) * metresPerUnit) : null,
        maxQualifier: decodeQualifier(maxQualifier),
        trend: TRENDS[trend ?? ''] ?? null,
      };
    },
  );
}
