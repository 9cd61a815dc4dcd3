import { Injectable } from '@nestjs/common';
import { getCallsignCandidates } from '../airlines/flight-number.js';
import { AirportsService } from '../airports/airports.service.js';
import type { SlotFlight } from '../schiphol/schiphol.schema.js';
import type { RequestPriority } from '../upstream/request-budget.js';
import { AltimetryService } from './altimetry.service.js';
import { advancePhase } from './phases/advance-phase.js';
import type { PhaseState } from './phases/phase-state.js';
import { findProbableLanding, type ProbableLanding } from './phases/probable-landing.js';
import type { Requester } from './repositories/adsb.gateway.js';
import { LookupRepository } from './repositories/lookup.repository.js';
import { RouteService } from './routes/route.service.js';
import { getRegistrationCandidates } from './search/registration-candidates.js';
import type { AircraftPosition, FlightRoute } from './traffic.schema.js';
import type { LookupField } from './traffic.sources.js';

type Matches = Map<string, AircraftPosition[]>;

/**
 * Observes many flights with batched requests and no trace. No method rejects: an input whose request failed has no
 * key in the result. `clientKey` charges the requests to one HTTP client's share of the budget.
 */
@Injectable()
export class ObservationService {
  constructor(
    private readonly lookups: LookupRepository,
    private readonly routes: RouteService,
    private readonly altimetry: AltimetryService,
    private readonly airports: AirportsService,
  ) {}

  /** A null value means that the aircraft is not being received. */
  async observeAircraft(
    icao24s: string[],
    priority: RequestPriority,
    clientKey?: string,
  ): Promise<Map<string, AircraftPosition | null>> {
    const matches = await this.lookups.findMatches('icao24', icao24s, { priority, clientKey });
    return new Map([...matches].map(([icao24, [position = null]]) => [icao24, position]));
  }

  /** Tries the airline's own callsigns only, because a regional partner's number can belong to another airline. */
  findFlights(flightNumbers: string[], priority: RequestPriority, clientKey?: string): Promise<Matches> {
    const getCandidates = (flightNumber: string): string[] => getCallsignCandidates(flightNumber).own;
    return this.findByCandidates('callsign', flightNumbers, getCandidates, { priority, clientKey });
  }

  /** The hyphen of a registration is optional. */
  findRegistrations(registrations: string[], priority: RequestPriority, clientKey?: string): Promise<Matches> {
    return this.findByCandidates('registration', registrations, getRegistrationCandidates, { priority, clientKey });
  }

  findRoute(position: AircraftPosition, priority: RequestPriority = 'worker'): Promise<FlightRoute | null> {
    return this.routes.findRoute(position, priority, null);
  }

  /** Returns the Schiphol flight that the aircraft is operating, or is about to. */
  findBoardFlight(position: AircraftPosition): SlotFlight | null {
    return this.routes.findBoardMatch(position, null)?.flight ?? null;
  }

  advancePhase(state: PhaseState | null, position: AircraftPosition): PhaseState {
    return advancePhase(state, this.altimetry.createSample(position), this.airports);
  }

  findProbableLanding(lastPosition: AircraftPosition, nowMs: number): ProbableLanding | null {
    return findProbableLanding(this.altimetry.createSample(lastPosition), nowMs, this.airports);
  }

  private async findByCandidates(
    field: LookupField,
    inputs: string[],
    getCandidates: (input: string) => string[],
    requester: Requester,
  ): Promise<Matches> {
    const matches = await this.lookups.findMatches(field, inputs.flatMap(getCandidates), requester);
    return new Map(
      inputs
        .filter((input) => getCandidates(input).every((candidate) => matches.has(candidate)))
        .map((input) => [input, getCandidates(input).flatMap((candidate) => matches.get(candidate) ?? [])]),
    );
  }
}
