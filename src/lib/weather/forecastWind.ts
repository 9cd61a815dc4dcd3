import type { SpeedUnit } from '../format/units';
import { convertWind } from '../wind/northReference';
import { computeRunwayWinds, type RunwayWind } from '../wind/runwayWinds';
import { readCodedWind, type Wind } from '../wind/wind';
import { formatComponent, formatWind } from '../wind/windText';
import type { Forecast } from './tafHours';
import type { WeatherSummary } from './weatherSummary';

export interface ForecastWind {
  /** In the north that the user sees. Null if the group forecasts no wind. */
  wind: Wind | null;
  /** For the runways in use now, because no report forecasts the runway. */
  runwayWinds: RunwayWind[];
}

export function computeForecastWind({ conditions }: Forecast, summary: WeatherSummary): ForecastWind {
  const wind = readCodedWind(conditions);
  if (wind === null) return { wind: null, runwayWinds: [] };
  return {
    wind: convertWind(wind, summary.northReference, summary.variationDeg),
    runwayWinds: computeRunwayWinds(wind, summary.runways, summary.variationDeg),
  };
}

/** "240°T 25 G38 kt · cross 30 kt on 18R · tailwind 6 kt on 06" */
export function describeForecastWind({ wind, runwayWinds }: ForecastWind, unit: SpeedUnit): string {
  if (wind === null) return 'No wind forecast';
  const [crosswindRunway] = runwayWinds;
  if (wind.kind !== 'directional' || crosswindRunway === undefined) return formatWind(wind, unit);

  const tailwindRunway = runwayWinds.reduce((worst, runway) => (runway.tailKt > worst.tailKt ? runway : worst));
  const parts = [
    formatWind(wind, unit),
    `cross ${formatComponent(crosswindRunway.crossKt, crosswindRunway, unit)} on ${crosswindRunway.ident}`,
  ];
  if (tailwindRunway.tailKt > 0) {
    parts.push(`tailwind ${formatComponent(tailwindRunway.tailKt, tailwindRunway, unit)} on ${tailwindRunway.ident}`);
  }
  return parts.join(' · ');
}

export function hasDifferentWind(change: Forecast, prevailing: Forecast): boolean {
  const fields = ['windDirTrueDeg', 'windVariable', 'windKt', 'gustKt'] as const;
  return fields.some((field) => change.conditions[field] !== prevailing.conditions[field]);
}
