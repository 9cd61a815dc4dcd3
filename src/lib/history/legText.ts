import { compact } from 'es-toolkit';
import type { Airport } from '@/lib/airports/airport';
import { findAirport } from '@/lib/airports/airportTable';
import { PHASE_LABELS } from '@/lib/format/phases';
import {
  DAY_MS,
  formatDuration,
  formatLocalDate,
  formatLocalTime,
  formatZuluTime,
  getMinuteDifference,
  MINUTE_MS,
} from '@/lib/format/time';
import type { Leg } from '@/services/api/generated/types.gen';
import { isLegFinished } from './mergeLegs';

const UNKNOWN_AIRPORT = 'Unknown airport';

export interface LegEndText {
  /** The airport's city. Null while a leg has no arrival. */
  name: string | null;
  time: string;
}

export function findLegAirport(icao: string | null): Airport | null {
  return icao === null ? null : findAirport(icao);
}

/** The local time at `airport`, or UTC with a "Z" where the airport is unknown. */
function formatAirportTime(time: string, airport: Airport | null): string {
  return airport ? formatLocalTime(time, airport.timeZone) : formatZuluTime(time);
}

function formatAirportDate(time: string, airport: Airport | null): string {
  return formatLocalDate(time, airport?.timeZone ?? 'UTC');
}

/** The date at the airport of departure, or else at that of arrival, or else in UTC. */
export function getLocalDate(leg: Leg): string {
  return formatAirportDate(leg.offAt ?? leg.firstSeenAt, findLegAirport(leg.fromIcao) ?? findLegAirport(leg.toIcao));
}

function getAirportName(icao: string | null): string {
  const airport = findLegAirport(icao);
  return airport?.city ?? airport?.name ?? UNKNOWN_AIRPORT;
}

export function describeDeparture({ fromIcao, offAt, isOffAtEstimated, firstSeenAt }: Leg): LegEndText {
  const time =
    offAt === null
      ? `First seen ${formatZuluTime(firstSeenAt)}`
      : `Off ${isOffAtEstimated ? 'about ' : ''}${formatAirportTime(offAt, findLegAirport(fromIcao))}`;
  return { name: getAirportName(fromIcao), time };
}

/** " +1" for an arrival on the day after the departure. */
function formatDayOffset(leg: Leg, onAt: string, airport: Airport | null): string {
  const dayCount = (Date.parse(formatAirportDate(onAt, airport)) - Date.parse(getLocalDate(leg))) / DAY_MS;
  return dayCount === 0 ? '' : ` ${dayCount > 0 ? '+' : '−'}${Math.abs(dayCount)}`;
}

export function describeArrival(leg: Leg): LegEndText {
  const { toIcao, onAt, isOnAtEstimated } = leg;
  const airport = findLegAirport(toIcao);
  const time =
    onAt === null
      ? `Last seen ${formatZuluTime(leg.lastSeenAt)}`
      : `On ${isOnAtEstimated ? 'about ' : ''}${formatAirportTime(onAt, airport)}${formatDayOffset(leg, onAt, airport)}`;
  return { name: isLegFinished(leg) ? getAirportName(toIcao) : null, time };
}

export function getAirborneTimeMs({ offAt, onAt, firstSeenAt, lastSeenAt }: Leg): number {
  return getMinuteDifference(onAt ?? lastSeenAt, offAt ?? firstSeenAt) * MINUTE_MS;
}

export function formatLegDuration(leg: Leg): string {
  const duration = formatDuration(getAirborneTimeMs(leg));
  if (leg.offAt === null || leg.onAt === null) return `${duration} tracked`;
  return leg.isOffAtEstimated || leg.isOnAtEstimated ? `about ${duration}` : duration;
}

/** "EGLL to EHAM", "From EGLL", "To EHAM", or "Flight" when neither airport is known. */
export function formatLegRoute({ fromIcao, toIcao }: Pick<Leg, 'fromIcao' | 'toIcao'>): string {
  if (fromIcao === null) return toIcao === null ? 'Flight' : `To ${toIcao}`;
  return toIcao === null ? `From ${fromIcao}` : `${fromIcao} to ${toIcao}`;
}

/** A step climb or a level-off repeats two phases, which the short trail names once. */
export function listTrailLabels({ phases }: Leg): string[] {
  const labels = phases.map(({ phase }) => PHASE_LABELS[phase]);
  const lastLabel = labels.at(-1);
  return compact([...new Set(labels.filter((label) => label !== lastLabel)), lastLabel]);
}
