import { load } from 'cheerio/slim';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { normalizeFlightNumber } from '../../airlines/flight-number.js';
import { UpstreamError } from '../../upstream/upstream-error.js';
import { getExpectedTimeMs } from '../current-flight.js';
import type { SlotFlight } from '../schiphol.schema.js';
import type { SlotTimes } from '../schiphol.sources.js';

const TIME_PATTERN = /^([01]\d|2[0-3]):([0-5]\d)$/;
const STAND_PATTERN = /^[A-Z]{1,2}\d{1,3}[A-Z]?$/;
const RUNWAY_PATTERN = /^\d{2}[LCR]?$/;
/** A time further from the board's belongs to another flight. */
const MAX_EARLY_MS = 45 * millisecondsInMinute;
const MAX_LATE_MS = 6 * millisecondsInHour;

/** Returns null when `html` describes another flight, and throws when it is not a flight page. */
export function parseCdmPage(html: string, flight: SlotFlight): SlotTimes | null {
  const $ = load(html);
  const flightName = $('.flight-details h3').attr('data-name');
  if (!flightName) throw new UpstreamError('body is not a flight page');
  if (normalizeFlightNumber(flightName) !== flight.flightNo) return null;

  const readValue = (sectionSelector: string, label: string): string =>
    // The meaning of the class `unset` is not documented, so such a value is not trusted.
    $(`${sectionSelector} li:not(.unset)`)
      .filter((_, item) => $(item).children('span').first().text().trim().toLowerCase() === label)
      .children('span:nth-of-type(2)')
      .text()
      .trim();
  return {
    tobt: parseSlotTime(readValue('.flight-timeline', 'tobt'), flight),
    tsat: parseSlotTime(readValue('.flight-timeline', 'tsat'), flight),
    stand: STAND_PATTERN.exec(readValue('.positioning', 'stand'))?.[0] ?? null,
    runway: RUNWAY_PATTERN.exec(readValue('.positioning', 'runway'))?.[0] ?? null,
  };
}

/** `text` is a UTC time without a date; the date is the one that brings it nearest to the board's time. */
function parseSlotTime(text: string, flight: SlotFlight): string | null {
  const [, hours, minutes] = TIME_PATTERN.exec(text) ?? [];
  if (!hours || !minutes) return null;

  const expectedMs = getExpectedTimeMs(flight);
  const timeOfDayMs = Number(hours) * millisecondsInHour + Number(minutes) * millisecondsInMinute;
  const timeMs = Math.round((expectedMs - timeOfDayMs) / millisecondsInDay) * millisecondsInDay + timeOfDayMs;
  const isPlausible = timeMs >= Date.parse(flight.scheduled) - MAX_EARLY_MS && timeMs <= expectedMs + MAX_LATE_MS;
  return isPlausible ? new Date(timeMs).toISOString() : null;
}
