import { Injectable } from '@nestjs/common';
import { AirportsService } from '../../airports/airports.service.js';
import { SchipholService } from '../../schiphol/schiphol.service.js';
import type { RequestPriority } from '../../upstream/request-budget.js';
import { RouteRepository } from '../repositories/route.repository.js';
import type { AircraftPosition, FlightRoute } from '../traffic.schema.js';
import { type BoardMatch, matchBoardFlights } from './match-board-flights.js';
import { matchRoute } from './match-route.js';

@Injectable()
export class RouteService {
  constructor(
    private readonly routes: RouteRepository,
    private readonly schiphol: SchipholService,
    private readonly airports: AirportsService,
  ) {}

  /** Returns the route of the Schiphol board, or else of the route table. `fromIcao` is the observed origin. */
  async findRoute(
    position: AircraftPosition,
    priority: RequestPriority,
    fromIcao: string | null,
  ): Promise<FlightRoute | null> {
    return (
      this.findBoardMatch(position, fromIcao)?.route ??
      matchRoute(await this.routes.findStops(position.callsign, priority), position, fromIcao)
    );
  }

  findBoardMatch(position: AircraftPosition, fromIcao: string | null): BoardMatch | null {
    return (
      this.listBoardMatches(position).find(({ route }) => fromIcao === null || route.origin.icao === fromIcao) ?? null
    );
  }

  /** An airborne aircraft is on one flight; one on the ground also belongs to the flight that it is about to operate. */
  isOperatingFlight(position: AircraftPosition, flightId: string): boolean {
    const matches = this.listBoardMatches(position);
    return (position.onGround ? matches : matches.slice(0, 1)).some(({ flight }) => flight.id === flightId);
  }

  private listBoardMatches(position: AircraftPosition): BoardMatch[] {
    if (position.registration === null) return [];
    return matchBoardFlights(this.schiphol.findFlightsByRegistration(position.registration), position, this.airports);
  }
}
