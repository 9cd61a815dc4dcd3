import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { compact, isEqual } from 'es-toolkit';
import type { AtisReport } from '../../weather/atis/atis.schema.js';
import type { MetarReport } from '../../weather/metar/metar.schema.js';
import type { AirportBaseline, AtisBaseline, FollowEvent } from '../evaluation-state.js';
import type { AirportFollow } from '../follow.schema.js';
import type { AirportObservation } from '../observation/observation.js';

const MAX_ATIS_AGE_MS = hoursToMilliseconds(2);
const MAX_METAR_AGE_MS = minutesToMilliseconds(90);

const EMPTY_BASELINE: AirportBaseline = { atis: null, departureAtis: null, metar: null };

/** Takes over what the current reports state. A missing, old or superseded report leaves the baseline as it is. */
export function advanceAirport(
  previous: AirportBaseline | null,
  observation: AirportObservation,
  nowMs: number,
): AirportBaseline {
  const baseline = previous ?? EMPTY_BASELINE;
  const atis = advanceAtis(baseline.atis, observation.atis, nowMs);
  const isSingleAtis = observation.atis?.type === 'combined';
  return {
    atis,
    departureAtis: isSingleAtis ? null : advanceAtis(baseline.departureAtis, observation.departureAtis, nowMs),
    metar: advanceMetar(baseline.metar, observation.metar, nowMs),
  };
}

export function findAirportEvents(
  follow: AirportFollow,
  previous: AirportBaseline | null,
  current: AirportBaseline,
): FollowEvent[] {
  if (!previous) return [];
  return compact([
    buildRunwayEvent(follow.key, previous, current),
    buildCategoryEvent(follow.key, previous.metar?.category, current.metar?.category),
    follow.notifyEachLetter && buildLetterEvent(follow.key, previous, current),
  ]);
}

function advanceAtis(baseline: AtisBaseline | null, report: AtisReport | null, nowMs: number): AtisBaseline | null {
  if (!report) return baseline;
  const issuedAtMs = Date.parse(report.issuedAt);
  if (nowMs - issuedAtMs > MAX_ATIS_AGE_MS || issuedAtMs < (baseline?.issuedAtMs ?? 0)) return baseline;

  const runwaySource = report.activeRunways.length > 0 || !baseline ? report : baseline;
  return {
    issuedAtMs,
    letter: report.letter ?? baseline?.letter ?? null,
    arrivalRunways: runwaySource.arrivalRunways,
    departureRunways: runwaySource.departureRunways,
  };
}

function advanceMetar(
  baseline: AirportBaseline['metar'],
  report: MetarReport | null,
  nowMs: number,
): AirportBaseline['metar'] {
  if (!report?.category) return baseline;
  const observedAtMs = Date.parse(report.observedAt);
  if (nowMs - observedAtMs > MAX_METAR_AGE_MS || observedAtMs < (baseline?.observedAtMs ?? 0)) return baseline;
  return { observedAtMs, category: report.category };
}

/** Split reports can each name the other's runways and change minutes apart, so the report of that use decides. */
function listRunways({ atis, departureAtis }: AirportBaseline, use: 'arrivalRunways' | 'departureRunways'): string[] {
  const reports = use === 'arrivalRunways' ? [atis, departureAtis] : [departureAtis, atis];
  return reports.find((report) => report?.[use].length)?.[use].toSorted() ?? [];
}

function buildRunwayEvent(icao: string, previous: AirportBaseline, current: AirportBaseline): FollowEvent | null {
  const uses = [
    {
      label: 'Landing',
      before: listRunways(previous, 'arrivalRunways'),
      after: listRunways(current, 'arrivalRunways'),
    },
    {
      label: 'Departing',
      before: listRunways(previous, 'departureRunways'),
      after: listRunways(current, 'departureRunways'),
    },
  ].filter(({ after }) => after.length > 0);
  if (uses.every(({ before, after }) => before.length === 0 || isEqual(before, after))) return null;

  const sentence = uses.map(({ label, after }) => `${label} ${after.join(', ')}.`).join(' ');
  return { kind: 'runway', title: `${icao} changed runways`, sentence };
}

function buildCategoryEvent(icao: string, before: string | undefined, after: string | undefined): FollowEvent | null {
  if (!before || !after || before === after) return null;
  return {
    kind: 'category',
    title: `${icao} is now ${after}`,
    sentence: `Flight category changed from ${before} to ${after}.`,
  };
}

function buildLetterEvent(icao: string, previous: AirportBaseline, current: AirportBaseline): FollowEvent | null {
  const sentences = [
    { label: 'Information', before: previous.atis?.letter, after: current.atis?.letter },
    { label: 'Departure information', before: previous.departureAtis?.letter, after: current.departureAtis?.letter },
  ]
    .filter(({ before, after }) => before && after && before !== after)
    .map(({ label, after }) => `${label} ${after} is current.`);
  return sentences.length === 0
    ? null
    : { kind: 'letter', title: `New ATIS at ${icao}`, sentence: sentences.join(' ') };
}
