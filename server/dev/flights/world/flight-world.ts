import { Injectable } from '@nestjs/common';
import type { TimeRange } from '../../../src/schiphol/schiphol.sources.js';
import { type BoardEntry, createBoardEntry, servesSchiphol } from './board-entry.js';
import { RouteCatalog } from './route-catalog.js';
import { createEarlierLegs, createScriptedArrival, createScriptedDeparture } from './scripted-flights.js';
import type { Route, SimulatedFlight } from './simulated-flight.js';
import { Timetable } from './timetable.js';

export const BOARD_SIZES = ['off', 'empty', 'normal', 'large'] as const;

/** Everything that the scenario routes can change. */
interface WorldState {
  arrival: BoardEntry;
  departure: BoardEntry;
  earlierLegs: SimulatedFlight[];
  boardSize: (typeof BOARD_SIZES)[number];
  isTrafficEnabled: boolean;
}

/** The timetable and the scripted flights: the one origin of positions, traces, routes, the board and slot times. */
@Injectable()
export class FlightWorld {
  state: WorldState;

  constructor(
    private readonly timetable: Timetable,
    private readonly routes: RouteCatalog,
  ) {
    this.state = this.createInitialState();
  }

  reset(): void {
    this.state = this.createInitialState();
  }

  /** Returns the flights in or near `range`, of one airframe or of all. Those of one airframe are oldest first. */
  listFlights(range: TimeRange, icao24?: string): SimulatedFlight[] {
    const isSelected = (candidate: { airframe: { icao24: string } }): boolean =>
      icao24 === undefined || candidate.airframe.icao24 === icao24;
    const rotations = this.timetable.rotations.filter(isSelected);
    return [
      ...rotations.flatMap((rotation) => this.timetable.listFlights(rotation, range)),
      ...this.listScriptedFlights().filter(isSelected),
    ];
  }

  listBoardEntries(range: TimeRange, nowMs: number): BoardEntry[] {
    const { arrival, departure } = this.state;
    const otherEntries = this.listFlights(range)
      .filter((flight) => servesSchiphol(flight.route) && flight !== arrival.flight && flight !== departure.flight)
      .map((flight) => createBoardEntry(flight, nowMs));
    return [arrival, departure, ...otherEntries].filter(
      ({ scheduledMs }) => scheduledMs >= range.startMs && scheduledMs <= range.endMs,
    );
  }

  findRoute(callsign: string): Route | null {
    const legs = [...this.listScriptedFlights(), ...this.timetable.rotations.flatMap((rotation) => rotation.legs)];
    return legs.find((leg) => leg.callsign === callsign)?.route ?? null;
  }

  private listScriptedFlights(): SimulatedFlight[] {
    return [...this.state.earlierLegs, this.state.arrival.flight, this.state.departure.flight];
  }

  private createInitialState(): WorldState {
    const arrival = createScriptedArrival(this.routes, 'descent', Date.now());
    return {
      arrival,
      departure: createScriptedDeparture(this.routes, Date.now()),
      earlierLegs: createEarlierLegs(this.routes, arrival.flight),
      boardSize: 'normal',
      isTrafficEnabled: true,
    };
  }
}
