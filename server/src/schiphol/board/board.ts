import { sortBy, uniqBy } from 'es-toolkit';
import { normalizeFlightNumber, normalizeIdentifier } from '../../airlines/flight-number.js';
import type { AirportsService } from '../../airports/airports.service.js';
import { getExpectedTimeMs, isUpcoming } from '../current-flight.js';
import { buildFlightId } from '../flight-id.js';
import type { BoardTab, SlotFlight } from '../schiphol.schema.js';
import type { BoardRecord } from '../schiphol.sources.js';
import { resolveStatus } from './flight-status.js';

type AirportLookup = Pick<AirportsService, 'findByIata'>;

/** An immutable, indexed snapshot of the flights at one poll. */
export class Board {
  private readonly flightsById: Map<string, SlotFlight>;
  private readonly flightsByNumber = new Map<string, SlotFlight[]>();
  private readonly flightsByRegistration: Map<string | null, SlotFlight[]>;
  private readonly flightsByTab: Record<BoardTab, SlotFlight[]>;

  constructor(records: BoardRecord[], airports: AirportLookup, fetchedAtMs: number) {
    // The feed can hold one flight twice, as DL057 and DL0057, and update only one of them.
    const newestFirst = records.toSorted((first, second) => second.updatedAtMs - first.updatedAtMs);
    const allFlights = newestFirst.map((record) => toSlotFlight(record, airports, fetchedAtMs));
    const flights = sortBy(
      uniqBy(allFlights, ({ id }) => id),
      ['scheduled', 'flightNo'],
    );

    this.flightsById = new Map(flights.map((flight) => [flight.id.toUpperCase(), flight]));
    this.flightsByRegistration = Map.groupBy(flights, ({ registration }) => registration);
    for (const flight of flights) {
      for (const flightNo of [flight.flightNo, ...flight.codeshares]) {
        this.flightsByNumber.set(flightNo, [...(this.flightsByNumber.get(flightNo) ?? []), flight]);
      }
    }
    this.flightsByTab = groupByTab(flights, fetchedAtMs);
  }

  findById(flightId: string): SlotFlight | null {
    return this.flightsById.get(flightId.toUpperCase()) ?? null;
  }

  findByNumber(flightNumber: string): SlotFlight[] {
    return this.flightsByNumber.get(normalizeFlightNumber(flightNumber) ?? '') ?? [];
  }

  findByRegistration(registration: string): SlotFlight[] {
    return this.flightsByRegistration.get(normalizeIdentifier(registration)) ?? [];
  }

  listTab(tab: BoardTab): SlotFlight[] {
    return this.flightsByTab[tab];
  }
}

function groupByTab(flights: SlotFlight[], nowMs: number): Record<BoardTab, SlotFlight[]> {
  const latestFirst = flights
    .filter((flight) => !isUpcoming(flight, nowMs))
    .sort((first, second) => getExpectedTimeMs(second) - getExpectedTimeMs(first));
  return {
    focus: flights.filter((flight) => isUpcoming(flight, nowMs)),
    departed: latestFirst.filter(({ direction }) => direction === 'dep'),
    arrived: latestFirst.filter(({ direction }) => direction === 'arr'),
  };
}

function toSlotFlight(record: BoardRecord, airports: AirportLookup, fetchedAtMs: number): SlotFlight {
  const airport = record.airportIata === null ? null : airports.findByIata(record.airportIata);
  return {
    id: buildFlightId(record),
    flightNo: record.flightNo,
    codeshares: record.codeshares,
    direction: record.direction,
    airportIata: record.airportIata,
    airportIcao: airport?.icao ?? null,
    city: airport?.city ?? airport?.name ?? null,
    registration: record.registration,
    scheduled: new Date(record.scheduledMs).toISOString(),
    estimated: record.estimatedMs === null ? null : new Date(record.estimatedMs).toISOString(),
    actual: record.actualMs === null ? null : new Date(record.actualMs).toISOString(),
    ...resolveStatus(record),
    gate: record.gate,
    belt: record.belt,
    fetchedAt: new Date(fetchedAtMs).toISOString(),
    isStale: false,
    focus: false,
    tobt: null,
    tsat: null,
    stand: null,
    runway: null,
    slotFetchedAt: null,
  };
}
