import { range } from 'es-toolkit';

import { METERS_PER_SM, type VisibilityUnit } from '../format/units';
import type { LimitKind } from './personalLimits';

interface LimitSteps {
  /** The values that a user can choose, ascending, in the unit that the limit's kind names. */
  values: number[];
  initialValue: number;
}

/** Rounds as the server does, so that a report of exactly the limit does not exceed it. */
function convertMilesToMeters(visibilitySm: number): number {
  return Math.round(visibilitySm * METERS_PER_SM);
}

const STEPS = {
  crosswindKt: { values: range(1, 51), initialValue: 15 },
  tailwindKt: { values: range(0, 21), initialValue: 5 },
  ceilingFt: { values: [...range(100, 1000, 100), ...range(1000, 5500, 500)], initialValue: 1000 },
};

const VISIBILITY_STEPS: Record<VisibilityUnit, LimitSteps> = {
  km: { values: [200, 400, 550, 800, 1000, 1500, 2000, 3000, 4000, 5000, 6000, 8000, 10_000], initialValue: 5000 },
  sm: {
    values: [0.25, 0.5, 0.75, 1, 1.5, 2, 3, 4, 5, 6].map(convertMilesToMeters),
    initialValue: convertMilesToMeters(3),
  },
};

export function getLimitSteps(kind: LimitKind, visibilityUnit: VisibilityUnit): LimitSteps {
  return kind === 'visibilityM' ? VISIBILITY_STEPS[visibilityUnit] : STEPS[kind];
}
