import { Injectable } from '@nestjs/common';
import { compact, limitAsync, uniq } from 'es-toolkit';
import { AirportsService } from '../../airports/airports.service.js';
import type { SlotFlight } from '../../schiphol/schiphol.schema.js';
import { findAirfield } from '../../traffic/geometry/airport-proximity.js';
import { ObservationService } from '../../traffic/observation.service.js';
import type { AircraftPosition } from '../../traffic/traffic.schema.js';
import type { Requester } from '../../traffic/repositories/adsb.gateway.js';
import { getBoardStatus, isBoardFlightOver } from '../rules/board.rule.js';
import { getAirportCode } from '../rules/leg.rule.js';
import { BoardMatcher } from './board-matcher.js';
import type { FlightObservation } from './observation.js';
import type { FlightSubject } from './subject.js';

const MAX_CONCURRENT_ROUTE_LOOKUPS = 20;

/** How the aircraft of one subject is looked up. */
interface Lookup {
  subjectKey: string;
  method: 'icao24' | 'registration' | 'flightNumber';
  value: string | null;
  boardFlight: SlotFlight | null;
}

/** The positions that answer each looked-up value. A value is absent when its request failed. */
type LookupResults = Record<Lookup['method'], Map<string, AircraftPosition[]>>;

@Injectable()
export class FlightObserver {
  constructor(
    private readonly traffic: ObservationService,
    private readonly boardMatcher: BoardMatcher,
    private readonly airports: AirportsService,
  ) {}

  /** Takes and returns maps by subject key. */
  async observe(subjects: Map<string, FlightSubject>, requester: Requester): Promise<Map<string, FlightObservation>> {
    const nowMs = Date.now();
    const lookups = [...subjects].map(([subjectKey, subject]) => this.planLookup(subjectKey, subject, nowMs));
    const results = await this.runLookups(lookups, requester);

    const observeLookup = limitAsync(async (lookup: Lookup): Promise<[string, FlightObservation]> => {
      const positions = lookup.value === null ? [] : results[lookup.method].get(lookup.value);
      return [lookup.subjectKey, await this.buildObservation(lookup, positions, requester)];
    }, MAX_CONCURRENT_ROUTE_LOOKUPS);
    return new Map(await Promise.all(lookups.map((lookup) => observeLookup(lookup))));
  }

  /** The board's registration also finds codeshares and alphanumeric callsigns. */
  private planLookup(subjectKey: string, subject: FlightSubject, nowMs: number): Lookup {
    const boardFlight = this.boardMatcher.findFlight(subject, nowMs);
    if (subject.icao24 !== null) return { subjectKey, boardFlight, method: 'icao24', value: subject.icao24 };
    if (!boardFlight?.registration)
      return { subjectKey, boardFlight, method: 'flightNumber', value: boardFlight?.flightNo ?? subject.flightNumber };

    // Before off-block the aircraft can still be swapped, so it is not bound yet.
    const isAtGate = boardFlight.direction === 'dep' && !isBoardFlightOver(boardFlight);
    return { subjectKey, boardFlight, method: 'registration', value: isAtGate ? null : boardFlight.registration };
  }

  private async runLookups(lookups: Lookup[], { priority, clientKey }: Requester): Promise<LookupResults> {
    const listValues = (method: Lookup['method']): string[] =>
      uniq(compact(lookups.filter((lookup) => lookup.method === method).map(({ value }) => value)));
    const [positions, registration, flightNumber] = await Promise.all([
      this.traffic.observeAircraft(listValues('icao24'), priority, clientKey),
      this.traffic.findRegistrations(listValues('registration'), priority, clientKey),
      this.traffic.findFlights(listValues('flightNumber'), priority, clientKey),
    ]);
    const icao24 = new Map([...positions].map(([value, position]) => [value, compact([position])]));
    return { icao24, registration, flightNumber };
  }

  private async buildObservation(
    lookup: Lookup,
    positions: AircraftPosition[] | undefined,
    requester: Requester,
  ): Promise<FlightObservation> {
    const { position, route, boardFlight } = await this.selectAircraft(lookup, positions ?? [], requester);
    const airport = position?.onGround ? findAirfield(position, this.airports) : null;
    return {
      kind: 'flight',
      hasProviderAnswered: positions !== undefined,
      position,
      route,
      groundAirport: airport ? getAirportCode(airport) : null,
      boardFlight,
      phaseRules: this.traffic,
    };
  }

  private async selectAircraft(
    { method, boardFlight }: Lookup,
    positions: AircraftPosition[],
    { priority }: Requester,
  ): Promise<Pick<FlightObservation, 'position' | 'route' | 'boardFlight'>> {
    // An aircraft on the ground with the searched callsign may have finished that flight already.
    const position = method === 'icao24' ? positions[0] : positions.find(({ onGround }) => !onGround);
    if (!position) return { position: null, route: null, boardFlight };

    const route = await this.traffic.findRoute(position, priority);
    const currentFlight = this.findUnfinishedFlight(position);
    const isOnAnotherLeg = method === 'registration' && currentFlight?.id !== boardFlight?.id;
    return isOnAnotherLeg
      ? { position: null, route: null, boardFlight }
      : { position, route, boardFlight: boardFlight ?? currentFlight };
  }

  private findUnfinishedFlight(position: AircraftPosition): SlotFlight | null {
    const flight = this.traffic.findBoardFlight(position);
    if (!flight || !isBoardFlightOver(flight)) return flight;
    const isEnRoute = !position.onGround && getBoardStatus(flight) === 'departed';
    return isEnRoute ? flight : null;
  }
}
