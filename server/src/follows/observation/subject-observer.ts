import { Injectable } from '@nestjs/common';
import { compact } from 'es-toolkit';
import type { SlotFlight } from '../../schiphol/schiphol.schema.js';
import { SchipholService } from '../../schiphol/schiphol.service.js';
import type { Requester } from '../../traffic/repositories/adsb.gateway.js';
import { WeatherService } from '../../weather/weather.service.js';
import { FlightObserver } from './flight-observer.js';
import type { AirportObservation, Observation } from './observation.js';
import { type FlightSubject, parseSubjectKey } from './subject.js';

/** Fetches what `evaluateFollow` needs, once for each distinct subject and in batches. */
@Injectable()
export class SubjectObserver {
  constructor(
    private readonly flightObserver: FlightObserver,
    private readonly schiphol: SchipholService,
    private readonly weather: WeatherService,
  ) {}

  /** Returns an observation for each of `subjectKeys`. A failing feed gives an empty one. */
  async observe(subjectKeys: string[], requester: Requester): Promise<Map<string, Observation>> {
    const observations = new Map<string, Observation>();
    const flightSubjects = new Map<string, FlightSubject>();
    for (const subjectKey of subjectKeys) {
      const subject = parseSubjectKey(subjectKey);
      if (subject.kind === 'flight') flightSubjects.set(subjectKey, subject);
      else if (subject.kind === 'airport') observations.set(subjectKey, await this.observeAirport(subject.key));
      else observations.set(subjectKey, { kind: 'slot', boardFlight: this.schiphol.findFlight(subject.key) });
    }
    for (const [subjectKey, observation] of await this.flightObserver.observe(flightSubjects, requester)) {
      observations.set(subjectKey, observation);
    }
    await this.addSlotTimes([...observations.values()], requester);
    return observations;
  }

  private async observeAirport(icao: string): Promise<AirportObservation> {
    const { atis, departureAtis, metar } = await this.weather.getWeather(icao);
    return { kind: 'airport', atis, departureAtis, metar };
  }

  private async addSlotTimes(observations: Observation[], requester: Requester): Promise<void> {
    const boardObservations = observations.filter((observation) => observation.kind !== 'airport');
    const flightIds = compact(boardObservations.map(({ boardFlight }) => boardFlight?.id));
    const flights = await this.schiphol.getFlightsWithSlotTimes(flightIds, requester.priority);
    const flightsById = new Map<string | undefined, SlotFlight>(flights.map((flight) => [flight.id, flight]));
    for (const observation of boardObservations) {
      observation.boardFlight = flightsById.get(observation.boardFlight?.id) ?? observation.boardFlight;
    }
  }
}
