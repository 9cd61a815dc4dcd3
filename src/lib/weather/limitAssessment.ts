import { uniqBy } from 'es-toolkit';

import { computeForecastWind } from './forecastWind';
import { type Exceedance, findExceedances, type PersonalLimits } from './personalLimits';
import type { TafHour } from './tafHours';
import type { WeatherSummary } from './weatherSummary';

export interface LimitAssessment {
  /** For each kind of limit, the reported exceedance or else the first forecast one. */
  earliest: Exceedance[];
  /** For each kind of limit, the first forecast exceedance. */
  earliestForecast: Exceedance[];
  /** Parallel to the summary's `tafHours`. */
  byHour: Exceedance[][];
}

function keepFirstOfEachKind(exceedances: Exceedance[]): Exceedance[] {
  return uniqBy(exceedances, (exceedance) => exceedance.kind);
}

function findHourExceedances(hour: TafHour, summary: WeatherSummary, limits: PersonalLimits): Exceedance[] {
  const hasWindLimit = limits.crosswindKt !== null || limits.tailwindKt !== null;
  const exceedances = [hour.prevailing, ...hour.changes].flatMap((forecast) => {
    const runwayWinds = hasWindLimit ? computeForecastWind(forecast, summary).runwayWinds : [];
    return findExceedances(runwayWinds, forecast.conditions, limits).map((exceedance) => ({ ...exceedance, forecast }));
  });
  return keepFirstOfEachKind(exceedances);
}

/** An old report does not describe the present, so it is not assessed. */
export function assessLimits(summary: WeatherSummary, limits: PersonalLimits): LimitAssessment {
  const { wind, metar, runwayWinds, tafHours } = summary;
  const reported = findExceedances(wind?.isOld ? [] : runwayWinds, metar && !metar.isOld ? metar.report : null, limits);
  const byHour = tafHours.map((hour) => findHourExceedances(hour, summary, limits));
  const earliestForecast = keepFirstOfEachKind(byHour.flat());
  return { earliest: keepFirstOfEachKind([...reported, ...earliestForecast]), earliestForecast, byHour };
}
