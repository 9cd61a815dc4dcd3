import { round, takeWhile } from 'es-toolkit';
import { applyElements, decodeElements, UNKNOWN_CONDITIONS } from '../conditions/conditions.js';
import type { DecodedGroup } from '../conditions/conditions.schema.js';
import { getFlightCategory } from '../conditions/flight-category.js';
import { matchGroups, splitGroups } from '../conditions/groups.js';
import { decodeWeather } from '../conditions/present-weather.js';
import { decodeWindSector } from '../conditions/wind.js';
import type { MetarReport } from './metar.schema.js';
import { describeRunwayStates } from './runway-state.js';
import { decodeRunwayVisualRanges } from './runway-visual-range.js';

const TREND_OR_REMARK_START = /^(?:RMK|NOSIG|TEMPO|BECM|INTER|PROB\d|FM\d{4})/;
const TEMPERATURE_GROUP = /^(?<temperature>[M-]?\d\d)\/(?:(?<dewPoint>[M-]?\d\d)|\/{0,2}|M|XX)$/;
const PRESSURE_GROUP = /^(?<unit>[QA])(?<value>\d{4})$/;
/** Also matches the group of a failed pressure sensor. */
const PRESSURE_POSITION = /^[QA][\d/]{4}$/;
const RECENT_WEATHER_GROUP = /^RE(?<code>[A-Z]+)$/;

const HECTOPASCALS_PER_HUNDREDTH_INHG = 0.338639;

export function decodeMetar(source: Pick<MetarReport, 'icao' | 'raw' | 'observedAt'>): MetarReport {
  const groups = getObservationGroups(source.raw, source.icao);
  // Military stations append a forecast after the pressure, with no change indicator.
  const conditionGroups = takeWhile(groups, (group) => !PRESSURE_POSITION.test(group));
  const conditions = applyElements(UNKNOWN_CONDITIONS, decodeElements(conditionGroups));
  const [temperatures] = matchGroups(groups, TEMPERATURE_GROUP);
  return {
    icao: source.icao,
    raw: source.raw,
    observedAt: source.observedAt,
    ...conditions,
    windSector: decodeWindSector(conditionGroups),
    category: getFlightCategory(conditions),
    temperatureC: parseTemperatureC(temperatures?.temperature),
    dewPointC: parseTemperatureC(temperatures?.dewPoint),
    qnhHpa: decodeQnhHpa(groups),
    recentWeather: decodeRecentWeather(groups),
    runwayVisualRanges: decodeRunwayVisualRanges(groups),
    runwayStates: describeRunwayStates(groups),
  };
}

/** Tells whether `raw` only announces that the observation is missing. */
export function isNilMetar(raw: string): boolean {
  return /\d{6}Z? (?:AUTO )?NIL\b/.test(raw);
}

/** Returns the groups after the station code, which can look like weather (SASA), and before any trend or remark. */
function getObservationGroups(raw: string, icao: string): string[] {
  const groups = takeWhile(splitGroups(raw), (group) => !TREND_OR_REMARK_START.test(group));
  return groups.slice(groups.indexOf(icao) + 1);
}

function parseTemperatureC(code: string | undefined): number | null {
  if (code === undefined) return null;
  // Adding 0 turns the negative zero of M00 into 0.
  return Number(code.replace('M', '-')) + 0;
}

function decodeQnhHpa(groups: string[]): number | null {
  const [pressure] = matchGroups(groups, PRESSURE_GROUP);
  if (!pressure) return null;
  const value = Number(pressure.value);
  return pressure.unit === 'Q' ? value : round(value * HECTOPASCALS_PER_HUNDREDTH_INHG, 1);
}

function decodeRecentWeather(groups: string[]): DecodedGroup[] {
  return decodeWeather(matchGroups(groups, RECENT_WEATHER_GROUP).flatMap(({ code }) => code ?? []));
}
