import { maxBy } from 'es-toolkit';
import { z } from 'zod';

import type { RunwayWind } from '../wind/runwayWinds';
import type { Conditions, Forecast } from './tafHours';

const limitSchema = z.number().nonnegative().nullable();

/** A null limit is off. */
export const personalLimitsSchema = z.object({
  crosswindKt: limitSchema,
  tailwindKt: limitSchema,
  ceilingFt: limitSchema,
  visibilityM: limitSchema,
});

export type PersonalLimits = z.infer<typeof personalLimitsSchema>;
export type LimitKind = keyof PersonalLimits;

export const NO_LIMITS: PersonalLimits = { crosswindKt: null, tailwindKt: null, ceilingFt: null, visibilityM: null };

export interface Exceedance {
  kind: LimitKind;
  /** In the unit that `kind` names. */
  value: number;
  limit: number;
  /** The runway with the largest component; null for ceiling and visibility. */
  runway: RunwayWind | null;
  /** Null for reported conditions. */
  forecast: Forecast | null;
}

type CeilingAndVisibility = Pick<Conditions, 'ceilingFt' | 'visibilityM' | 'visibilityQualifier'>;

function findWindExceedance(
  kind: 'crosswindKt' | 'tailwindKt',
  runwayWinds: RunwayWind[],
  limit: number | null,
): Exceedance | null {
  const component = kind === 'crosswindKt' ? 'crossKt' : 'tailKt';
  const runway = maxBy(runwayWinds, (runwayWind) => runwayWind[component]);
  if (limit === null || runway === undefined || runway[component] <= limit) return null;
  return { kind, value: runway[component], limit, runway, forecast: null };
}

function findCeilingExceedance({ ceilingFt }: CeilingAndVisibility, limit: number | null): Exceedance | null {
  if (limit === null || ceilingFt === null || ceilingFt >= limit) return null;
  return { kind: 'ceilingFt', value: ceilingFt, limit, runway: null, forecast: null };
}

function findVisibilityExceedance(conditions: CeilingAndVisibility, limit: number | null): Exceedance | null {
  const { visibilityM, visibilityQualifier } = conditions;
  if (limit === null || visibilityM === null || visibilityQualifier === 'moreThan') return null;
  const isBelowLimit = visibilityQualifier === 'lessThan' ? visibilityM <= limit : visibilityM < limit;
  return isBelowLimit ? { kind: 'visibilityM', value: visibilityM, limit, runway: null, forecast: null } : null;
}

/** A value equal to its limit does not exceed it, and neither does an unknown value. */
export function findExceedances(
  runwayWinds: RunwayWind[],
  conditions: CeilingAndVisibility | null,
  limits: PersonalLimits,
): Exceedance[] {
  return [
    findWindExceedance('crosswindKt', runwayWinds, limits.crosswindKt),
    findWindExceedance('tailwindKt', runwayWinds, limits.tailwindKt),
    conditions && findCeilingExceedance(conditions, limits.ceilingFt),
    conditions && findVisibilityExceedance(conditions, limits.visibilityM),
  ].filter((exceedance) => exceedance !== null);
}
