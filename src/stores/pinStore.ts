import { z } from 'zod';
import { airportSchema, type Airport } from '@/lib/airports/airport';
import { findAirport } from '@/lib/airports/airportTable';
import { AIRPORT_TABLE_VERSION } from '@/lib/airports/tableVersion.generated';
import { createPersistedStore } from './persistedStore';

export const MAX_PIN_COUNT = 30;
/** The number of cards that fills a phone's screen. */
export const SCREEN_PIN_COUNT = 4;

const pinsSchema = z.object({
  /** The version of the airport table that `airports` was copied from. */
  tableVersion: z.string(),
  /** In display order. Whole records are stored, so that launch does not read the airport table. */
  airports: z.array(airportSchema),
});

type Pins = z.infer<typeof pinsSchema>;

const STORED_CODE_PATTERN = /"icao":"(\w{4})"/g;

/** Rebuilds damaged pins from whichever codes are still readable in `text`, which may be truncated. */
function recoverPins(_data: unknown, text: string): Pins {
  const airports = [...text.matchAll(STORED_CODE_PATTERN)].flatMap(([, icao = '']) => findAirport(icao) ?? []);
  return { tableVersion: AIRPORT_TABLE_VERSION, airports };
}

export const usePinStore = createPersistedStore<Pins>({
  key: 'pins',
  version: 1,
  schema: pinsSchema,
  recover: recoverPins,
  initialState: { tableVersion: AIRPORT_TABLE_VERSION, airports: [] },
});

export function getPinnedAirports(): Airport[] {
  return usePinStore.getState().airports;
}

/** Returns the position of `icao` in the list, or -1 when it is not pinned. */
export function getPinIndex(icao: string): number {
  return getPinnedAirports().findIndex((airport) => airport.icao === icao);
}

function insertAirport(airports: Airport[], airport: Airport, index: number): Airport[] {
  return [...airports.slice(0, index), airport, ...airports.slice(index)];
}

/** Inserts at `index`, by default at the end. Returns false when the list is full and lacks the airport. */
export function addPin(airport: Airport, index = MAX_PIN_COUNT): boolean {
  if (getPinIndex(airport.icao) >= 0) return true;
  if (getPinnedAirports().length >= MAX_PIN_COUNT) return false;
  usePinStore.setState(({ airports }) => ({ airports: insertAirport(airports, airport, index) }));
  return true;
}

export function removePin(icao: string): void {
  usePinStore.setState(({ airports }) => ({ airports: airports.filter((airport) => airport.icao !== icao) }));
}

export function movePin(icao: string, toIndex: number): void {
  const movedAirport = getPinnedAirports()[getPinIndex(icao)];
  if (!movedAirport) return;
  const otherAirports = getPinnedAirports().filter((airport) => airport !== movedAirport);
  usePinStore.setState({ airports: insertAirport(otherAirports, movedAirport, Math.max(0, toIndex)) });
}

/** Copies the pinned records again after an app update changed the table. An airport that left it keeps its record. */
export function updatePinsFromTable(): void {
  if (usePinStore.getState().tableVersion === AIRPORT_TABLE_VERSION) return;
  const airports = getPinnedAirports().map((airport) => findAirport(airport.icao) ?? airport);
  usePinStore.setState({ tableVersion: AIRPORT_TABLE_VERSION, airports });
}

/** Calls `listener` when a pin is added at the end of the list. Returns the function that unsubscribes. */
export function subscribeToAppendedPins(listener: (airport: Airport) => void): () => void {
  return usePinStore.subscribe(({ airports }, previous) => {
    const appendedAirport = airports[previous.airports.length];
    if (appendedAirport && !previous.airports.includes(appendedAirport)) listener(appendedAirport);
  });
}
