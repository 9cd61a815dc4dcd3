import { formatAltitude, formatSpeed, type Units } from '../format/units';
import { formatComponent } from '../wind/windText';
import { formatVisibility } from './conditionsText';
import { describeForecastKind, formatForecastTime } from './forecastText';
import type { Exceedance, LimitKind } from './personalLimits';
import type { Forecast } from './tafHours';

export const LIMIT_LABELS: Record<LimitKind, string> = {
  crosswindKt: 'Crosswind',
  tailwindKt: 'Tailwind',
  ceilingFt: 'Ceiling',
  visibilityM: 'Visibility',
};

export function formatLimitValue(kind: LimitKind, value: number, units: Units): string {
  if (kind === 'ceilingFt') return formatAltitude(value, units.altUnit);
  return kind === 'visibilityM' ? formatVisibility(value, units.visibilityUnit) : formatSpeed(value, units.speedUnit);
}

function describeTime(forecast: Forecast | null, nowMs: number, preposition: string): string {
  if (forecast === null) return 'now';
  const kind = describeForecastKind(forecast);
  const start = forecast.fromMs <= nowMs ? 'this hour' : `${preposition} ${formatForecastTime(forecast.fromMs)}`;
  return `forecast ${start}${kind ? ` (${kind})` : ''}`;
}

/** "Crosswind 24 kt on 24 now, over your 20 kt limit" or "Ceiling 800 ft forecast from 17Z, below your 1,000 ft limit" */
export function describeExceedance(
  { kind, value, limit, runway, forecast }: Exceedance,
  units: Units,
  nowMs: number,
  timePreposition: 'from' | 'at' = 'from',
): string {
  const valueText = runway
    ? `${formatComponent(value, runway, units.speedUnit)} on ${runway.ident}`
    : formatLimitValue(kind, value, units);
  const comparison = `${runway ? 'over' : 'below'} your ${formatLimitValue(kind, limit, units)} limit`;
  return `${LIMIT_LABELS[kind]} ${valueText} ${describeTime(forecast, nowMs, timePreposition)}, ${comparison}`;
}
