import { sortBy, uniq } from 'es-toolkit';
import { applyElements, type Elements, UNKNOWN_CONDITIONS } from '../conditions/conditions.js';
import type { Conditions, TextRange } from '../conditions/conditions.schema.js';
import { getFlightCategory, getWorstCategory } from '../conditions/flight-category.js';
import type { Wind } from '../conditions/wind.js';
import type { ForecastGroup, TimeInterval } from './forecast-groups.js';
import type { TafChange, TafPeriod } from './taf.schema.js';

interface PrevailingState {
  conditions: Conditions;
  rawRanges: TextRange[];
  becoming: TafChange | null;
}

const UNKNOWN_STATE: PrevailingState = { conditions: UNKNOWN_CONDITIONS, rawRanges: [], becoming: null };

/** Folds `groups` into contiguous periods that cover `validity`, split wherever a group starts or ends. */
export function foldPeriods(groups: ForecastGroup[], validity: TimeInterval): TafPeriod[] {
  if (validity.endMs <= validity.startMs) return [];

  const innerBoundaries = groups
    .flatMap(({ startMs, endMs }) => [startMs, endMs])
    .filter((timeMs) => timeMs > validity.startMs && timeMs < validity.endMs);
  const starts = [validity.startMs, ...uniq(innerBoundaries).toSorted((first, second) => first - second)];
  // The base forecast stays first even where an amendment keeps a group that began before the validity.
  const orderedGroups = sortBy(groups, [({ startMs }) => Math.max(startMs, validity.startMs)]);
  return starts.map((startMs, index) => createPeriod(orderedGroups, startMs, starts[index + 1] ?? validity.endMs));
}

function createPeriod(groups: ForecastGroup[], startMs: number, endMs: number): TafPeriod {
  const startedGroups = groups.filter((group) => group.startMs <= startMs);
  const { conditions, rawRanges, becoming } = startedGroups.reduce(
    (state, group) => applyGroup(state, group, startMs),
    UNKNOWN_STATE,
  );
  const temporary = startedGroups.flatMap((group) =>
    group.kind !== 'FM' && group.kind !== 'BECMG' && startMs < group.endMs
      ? [createChange(group.kind, group, conditions)]
      : [],
  );
  const prevailingCategory = getFlightCategory(conditions);
  return {
    validFrom: new Date(startMs).toISOString(),
    validTo: new Date(endMs).toISOString(),
    ...conditions,
    prevailingCategory,
    worstCategory: getWorstCategory([prevailingCategory, ...temporary.map(({ category }) => category)]),
    rawRanges,
    temporary,
    becoming,
  };
}

function applyGroup(state: PrevailingState, group: ForecastGroup, timeMs: number): PrevailingState {
  if (group.kind === 'FM') {
    return {
      conditions: applyElements(UNKNOWN_CONDITIONS, group.elements),
      rawRanges: [group.rawRange],
      becoming: null,
    };
  }
  if (group.kind !== 'BECMG') return state;

  const isUnderWay = timeMs < group.endMs;
  const elements = isUnderWay ? selectDeteriorations(state.conditions, group.elements) : group.elements;
  return {
    conditions: applyElements(state.conditions, elements),
    rawRanges: [...state.rawRanges, group.rawRange],
    becoming: isUnderWay ? createChange(group.kind, group, state.conditions) : state.becoming,
  };
}

/** Drops each element that improves on `current`: an improvement counts only from the end of its BECMG. */
function selectDeteriorations(current: Conditions, { wind, visibility, sky, weather }: Elements): Elements {
  const lowersCeiling =
    sky !== null && sky.clouds.length > 0 && (sky.ceilingFt ?? Infinity) <= (current.ceilingFt ?? Infinity);
  const lowersVisibility = visibility !== null && (visibility.visibilityM ?? 0) < (current.visibilityM ?? 0);
  const raisesVisibility = visibility !== null && (visibility.visibilityM ?? 0) > (current.visibilityM ?? 0);
  return {
    wind: wind !== null && getPeakKt(wind) >= getPeakKt(current) ? wind : null,
    visibility: lowersVisibility ? visibility : null,
    sky: lowersCeiling ? sky : null,
    weather: weather !== null && weather.length > 0 && !raisesVisibility ? weather : null,
  };
}

function getPeakKt({ windKt, gustKt }: Wind): number {
  return gustKt ?? windKt ?? 0;
}

function createChange(kind: TafChange['kind'], group: ForecastGroup, prevailing: Conditions): TafChange {
  const conditions = applyElements(prevailing, group.elements);
  return {
    kind,
    probabilityPercent: group.probabilityPercent,
    ...conditions,
    category: getFlightCategory(conditions),
    rawRange: group.rawRange,
  };
}
