import { z } from 'zod';
import { parseAtisHeader } from '../../src/weather/atis/atis-header.js';
import { ATIS_TYPES } from '../../src/weather/feeds/feed-definitions.js';
import type { RawAtis, RawMetar, RawTaf } from '../../src/weather/weather.sources.js';
import { formatAtisTime } from './atis-text.js';
import { formatDayAndHour, formatDayAndTime, TAF_VALIDITY_HOURS } from './report-text.js';
import { getTafTimes, subtractMinutes } from './simulated-reports.js';

const TIME_PLACEHOLDER = '{time}';
const HOUR_PLACEHOLDER = /\{\+(\d{1,2})\}/g;

const textSchema = z.string().min(1);
const ageMinutesSchema = z.int().min(0).max(100_000).default(5);

/**
 * A kind that is left out stays as it is; null or an empty list removes it. In a text, `{time}` becomes the report's
 * time group. In a TAF, `{+3}` becomes the day and hour 3 hours into its validity.
 */
export const weatherScriptSchema = z.strictObject({
  metar: z.strictObject({ raw: textSchema, ageMinutes: ageMinutesSchema }).nullish(),
  taf: z
    .strictObject({
      raw: textSchema,
      ageMinutes: ageMinutesSchema,
      validHours: z.int().min(1).max(48).default(TAF_VALIDITY_HOURS),
    })
    .nullish(),
  atis: z
    .array(z.strictObject({ text: textSchema, ageMinutes: ageMinutesSchema, type: z.enum(ATIS_TYPES).optional() }))
    .optional(),
});

export type WeatherScript = z.infer<typeof weatherScriptSchema>;

export interface ScriptedReports {
  metar?: RawMetar[];
  taf?: RawTaf[];
  atis?: RawAtis[];
}

export function createScriptedReports(icao: string, script: WeatherScript, nowMs: number): ScriptedReports {
  const reports: ScriptedReports = {};
  if (script.metar !== undefined) reports.metar = script.metar ? [createMetar(icao, script.metar, nowMs)] : [];
  if (script.taf !== undefined) reports.taf = script.taf ? [createTaf(icao, script.taf, nowMs)] : [];
  if (script.atis) reports.atis = script.atis.map((atis) => createAtis(icao, atis, nowMs));
  return reports;
}

function createMetar(icao: string, script: NonNullable<WeatherScript['metar']>, nowMs: number): RawMetar {
  const observedAtMs = subtractMinutes(nowMs, script.ageMinutes);
  const raw = script.raw.replace(TIME_PLACEHOLDER, `${formatDayAndTime(observedAtMs)}Z`);
  return { icao, raw, observedAt: new Date(observedAtMs).toISOString() };
}

function createTaf(icao: string, script: NonNullable<WeatherScript['taf']>, nowMs: number): RawTaf {
  const issuedAtMs = subtractMinutes(nowMs, script.ageMinutes);
  const raw = script.raw
    .replace(TIME_PLACEHOLDER, `${formatDayAndTime(issuedAtMs)}Z`)
    .replace(HOUR_PLACEHOLDER, (_placeholder, hourCount: string) => formatDayAndHour(issuedAtMs, Number(hourCount)));
  return { icao, raw, ...getTafTimes(issuedAtMs, script.validHours) };
}

function createAtis(icao: string, script: NonNullable<WeatherScript['atis']>[number], nowMs: number): RawAtis {
  const issuedAtMs = subtractMinutes(nowMs, script.ageMinutes);
  const text = script.text.replace(TIME_PLACEHOLDER, formatAtisTime(issuedAtMs));
  const type = script.type ?? parseAtisHeader(text).type;
  return { icao, type, letter: null, text, issuedAt: new Date(issuedAtMs).toISOString() };
}
