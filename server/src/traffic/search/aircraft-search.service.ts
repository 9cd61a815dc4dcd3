import { Injectable } from '@nestjs/common';
import { uniqBy } from 'es-toolkit';
import { getCallsignCandidates, normalizeIdentifier } from '../../airlines/flight-number.js';
import { SchipholService } from '../../schiphol/schiphol.service.js';
import { UpstreamError } from '../../upstream/upstream-error.js';
import type { Requester } from '../repositories/adsb.gateway.js';
import { LastPositionStore } from '../repositories/last-position.store.js';
import { LookupRepository } from '../repositories/lookup.repository.js';
import { RouteService } from '../routes/route.service.js';
import { MAP_POSITION_LIFETIME_MS } from '../traffic.limits.js';
import type { AircraftPosition } from '../traffic.schema.js';
import type { LookupField } from '../traffic.sources.js';
import { getRegistrationCandidates } from './registration-candidates.js';

const CALLSIGN_PATTERN = /^[A-Z0-9]{2,8}$/;

interface LookupResult {
  positions: AircraftPosition[];
  isComplete: boolean;
}

@Injectable()
export class AircraftSearchService {
  constructor(
    private readonly lookups: LookupRepository,
    private readonly lastPositions: LastPositionStore,
    private readonly routes: RouteService,
    private readonly schiphol: SchipholService,
  ) {}

  /** Finds aircraft by registration, callsign or flight number, best first. Rejects when a miss cannot be proven. */
  async searchAircraft(query: string, requester: Requester): Promise<AircraftPosition[]> {
    const boardFlights = this.schiphol.findFlightsByNumber(query);
    const typedRegistrations = getRegistrationCandidates(query);
    const boardRegistrations = boardFlights.flatMap(({ registration }) =>
      getRegistrationCandidates(registration ?? ''),
    );
    const callsigns = listCallsigns([query, ...boardFlights.map(({ flightNo }) => flightNo)]);

    const [byRegistration, byCallsign] = await Promise.all([
      this.lookUpValues('registration', [...typedRegistrations, ...boardRegistrations], requester),
      this.lookUpValues('callsign', callsigns, requester),
    ]);
    const registrationMatches = byRegistration.positions.filter(
      (position) =>
        typedRegistrations.includes(position.registration ?? '') ||
        boardFlights.some(({ id }) => this.routes.isOperatingFlight(position, id)),
    );

    const matches = uniqBy([...registrationMatches, ...byCallsign.positions], ({ icao24 }) => icao24);
    if (matches.length > 0 || (byRegistration.isComplete && byCallsign.isComplete)) return matches;
    throw new UpstreamError('the aircraft lookup failed');
  }

  private async lookUpValues(field: LookupField, values: string[], requester: Requester): Promise<LookupResult> {
    const matches = await this.lookups.findMatches(field, values, requester);
    if (values.every((value) => matches.has(value))) {
      return { positions: values.flatMap((value) => matches.get(value) ?? []), isComplete: true };
    }
    const positions = this.lastPositions
      .listPositions()
      .filter((position) => values.includes(position[field] ?? ''))
      .filter(({ seenAt }) => Date.now() - Date.parse(seenAt) <= MAP_POSITION_LIFETIME_MS);
    return { positions, isComplete: false };
  }
}

function listCallsigns(identifiers: string[]): string[] {
  const candidates = identifiers.map(getCallsignCandidates);
  return [
    ...identifiers.map(normalizeIdentifier),
    ...candidates.flatMap(({ own }) => own),
    ...candidates.flatMap(({ partners }) => partners),
  ].filter((callsign) => CALLSIGN_PATTERN.test(callsign));
}
