import type { AirportWeather, AtisReport, FlightCategory, MetarReport } from '@/services/api/generated';

import type { Airport } from '../airports/airport';
import type { Units } from '../format/units';
import { convertWind, getAirportVariationDeg, selectNorthReference } from '../wind/northReference';
import { type RunwaySelection, selectRunways } from '../wind/runwaySelection';
import { computeRunwayWinds, type RunwayWind } from '../wind/runwayWinds';
import type { NorthReference } from '../wind/wind';
import { type ReportedWind, selectWind } from '../wind/windSource';
import { formatSpokenWind, formatWind } from '../wind/windText';
import { listAtisReports } from './atisReports';
import { describeMetarBriefly, formatTemperature } from './conditionsText';
import { getAtisTime, getMetarTime, type ReportTime } from './staleness';
import { listTafHours, type TafHour } from './tafHours';

export interface WeatherSettings extends Units {
  autoMag: boolean;
  /** The user's choice of magnetic north, by ICAO code. */
  magOverride: Partial<Record<string, boolean>>;
}

export interface MetarSummary extends ReportTime {
  report: MetarReport;
  category: FlightCategory | null;
  /** "8 km · BKN 2,200 ft · 9°" */
  conditionsText: string;
  temperatureText: string | null;
}

export interface AtisSummary extends ReportTime {
  report: AtisReport;
}

/** `wind` is in the north that the user sees. */
interface WindSummary extends ReportedWind {
  text: string;
  spokenText: string;
}

export interface WeatherSummary {
  airport: Airport;
  nowMs: number;
  variationDeg: number;
  northReference: NorthReference;
  metar: MetarSummary | null;
  /** The arrival or combined report first. */
  atis: AtisSummary[];
  /** Why `atis` is empty; null when it is not. */
  missingAtisText: string | null;
  wind: WindSummary | null;
  runways: RunwaySelection;
  runwayWinds: RunwayWind[];
  tafHours: TafHour[];
}

function summarizeMetar(report: MetarReport, units: Units, nowMs: number): MetarSummary {
  return {
    report,
    category: report.category,
    conditionsText: describeMetarBriefly(report, units),
    temperatureText: report.temperatureC === null ? null : formatTemperature(report.temperatureC),
    ...getMetarTime(report, nowMs),
  };
}

function summarizeWind(
  reportedWind: ReportedWind,
  reference: NorthReference,
  variationDeg: number,
  units: Units,
): WindSummary {
  const wind = convertWind(reportedWind.wind, reference, variationDeg);
  return {
    ...reportedWind,
    wind,
    text: formatWind(wind, units.speedUnit),
    spokenText: formatSpokenWind(wind, units.speedUnit),
  };
}

function describeMissingAtis({ atisStatus }: AirportWeather): string {
  return atisStatus === 'unreachable' ? 'ATIS feed unreachable' : 'No digital ATIS';
}

/** Applies the wind, runway and staleness rules once, for every surface that shows an airport's weather. */
export function summarizeWeather(
  airport: Airport,
  weather: AirportWeather,
  settings: WeatherSettings,
  nowMs: number,
): WeatherSummary {
  const variationDeg = getAirportVariationDeg(airport, nowMs);
  const northReference = selectNorthReference(variationDeg, settings.autoMag, settings.magOverride[airport.icao]);
  const atisReports = listAtisReports(weather);
  const reportedWind = selectWind(weather.metar, atisReports, nowMs);
  const runways = selectRunways(airport, atisReports, variationDeg, nowMs);
  return {
    airport,
    nowMs,
    variationDeg,
    northReference,
    metar: weather.metar && summarizeMetar(weather.metar, settings, nowMs),
    atis: atisReports.map((report) => ({ report, ...getAtisTime(report, nowMs) })),
    missingAtisText: atisReports.length === 0 ? describeMissingAtis(weather) : null,
    wind: reportedWind && summarizeWind(reportedWind, northReference, variationDeg, settings),
    runways,
    runwayWinds: reportedWind ? computeRunwayWinds(reportedWind.wind, runways, variationDeg) : [],
    tafHours: listTafHours(weather.taf, nowMs),
  };
}
