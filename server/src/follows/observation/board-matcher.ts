import { Injectable } from '@nestjs/common';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { AirportsService } from '../../airports/airports.service.js';
import { getDistanceNm } from '../../airports/geo.js';
import { getExpectedTimeMs, isUpcoming, selectCurrentFlight } from '../../schiphol/current-flight.js';
import type { SlotFlight } from '../../schiphol/schiphol.schema.js';
import { SchipholService } from '../../schiphol/schiphol.service.js';
import type { FlightSubject } from './subject.js';

const SLOW_AIRLINER_SPEED_KT = 400;
const TAXI_AND_HOLDING_HOURS = 1;

/** Finds the Schiphol flight that a followed flight number means. */
@Injectable()
export class BoardMatcher {
  constructor(
    private readonly schiphol: SchipholService,
    private readonly airports: AirportsService,
  ) {}

  /** A finished flight is passed over, so that the follow waits for the next one with that number. */
  findFlight({ boardFlightId, flightNumber }: FlightSubject, nowMs: number): SlotFlight | null {
    if (boardFlightId !== null) return this.schiphol.findFlight(boardFlightId);
    if (flightNumber === null) return null;
    const flights = this.schiphol.findFlightsByNumber(flightNumber);
    return selectCurrentFlight(
      flights.filter((flight) => isUpcoming(flight, nowMs) || this.canBeEnRoute(flight, nowMs)),
      nowMs,
    );
  }

  /** The board has no landing time for a departure, so the distance bounds it. */
  private canBeEnRoute(flight: SlotFlight, nowMs: number): boolean {
    if (flight.status !== 'departed') return false;
    const origin = this.airports.findByIcao('EHAM');
    const destination = flight.airportIcao === null ? null : this.airports.findByIcao(flight.airportIcao);
    const distanceNm = origin && destination ? getDistanceNm(origin, destination) : 0;
    return (
      nowMs - getExpectedTimeMs(flight) <
      hoursToMilliseconds(distanceNm / SLOW_AIRLINER_SPEED_KT + TAXI_AND_HOLDING_HOURS)
    );
  }
}
