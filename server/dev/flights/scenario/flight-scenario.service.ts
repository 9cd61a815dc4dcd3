import { Injectable } from '@nestjs/common';
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { BoardService } from '../../../src/schiphol/board/board.service.js';
import { buildFlightId } from '../../../src/schiphol/flight-id.js';
import { SlotTimeService } from '../../../src/schiphol/slots/slot-time.service.js';
import { TrafficCaches } from '../../../src/traffic/repositories/traffic-caches.js';
import { ScenarioRegistry } from '../../scenario/scenario.registry.js';
import { TRAFFIC_FEED } from '../sources/simulated-adsb.source.js';
import { BOARD_FEED } from '../sources/simulated-board.source.js';
import { SLOT_TIMES_FEED } from '../sources/simulated-slot-time.source.js';
import type { BoardEntry } from '../world/board-entry.js';
import { FlightWorld } from '../world/flight-world.js';
import { RouteCatalog } from '../world/route-catalog.js';
import {
  createEarlierLegs,
  createScriptedArrival,
  getElapsedMs,
  type ScriptedPhase,
  setTobt,
} from '../world/scripted-flights.js';
import type { SimulatedFlight } from '../world/simulated-flight.js';
import type {
  ArrivalChange,
  ArrivalSetup,
  BoardChange,
  DepartureChange,
  SourceSettings,
} from './flight-scenario.schema.js';

/** A flight first seen in cruise has been received for this long when it is in the phase `cruise`. */
const CRUISE_RECEPTION_MS = 2 * millisecondsInMinute;

export interface ScriptedFlightSummary {
  flightId: string;
  flightNo: string;
  callsign: string;
  registration: string;
  icao24: string;
}

/** Changes the scripted flights, then empties the server's caches so that the next request shows the change. */
@Injectable()
export class FlightScenarioService {
  constructor(
    private readonly world: FlightWorld,
    private readonly routes: RouteCatalog,
    private readonly boards: BoardService,
    private readonly slotTimes: SlotTimeService,
    private readonly trafficCaches: TrafficCaches,
    registry: ScenarioRegistry,
  ) {
    for (const feed of [TRAFFIC_FEED, BOARD_FEED, SLOT_TIMES_FEED]) registry.registerFeed(feed, () => this.publish());
    registry.onReset(() => {
      world.reset();
      return this.publish();
    });
  }

  async setUpArrival({ phase, isFirstSeenInCruise, hasEarlierLegs }: ArrivalSetup): Promise<ScriptedFlightSummary> {
    const arrival = createScriptedArrival(this.routes, phase, Date.now());
    const { flight } = arrival;
    if (isFirstSeenInCruise) {
      flight.receivedFromMs = flight.offBlockMs + getElapsedMs(flight.route, 'cruise') - CRUISE_RECEPTION_MS;
    }
    this.world.state.arrival = arrival;
    this.world.state.earlierLegs = hasEarlierLegs ? createEarlierLegs(this.routes, flight) : [];
    await this.publish();
    return summarizeEntry(arrival);
  }

  async changeArrival(change: ArrivalChange): Promise<ScriptedFlightSummary> {
    const { arrival } = this.world.state;
    const { flight } = arrival;
    applyBoardChange(arrival, change);
    if (change.isDiverted) {
      flight.outcome = 'diverted';
      flight.route = this.routes.getDivertedRoute(flight.route);
    }
    if (change.phase) moveToPhase(flight, change.phase);
    if (change.signalLostSecondsAgo !== undefined) {
      flight.receivedUntilMs = Date.now() - change.signalLostSecondsAgo * millisecondsInSecond;
    }
    await this.publish();
    return summarizeEntry(arrival);
  }

  async changeDeparture(change: DepartureChange): Promise<ScriptedFlightSummary> {
    const { departure } = this.world.state;
    const { tobtInMin, tobtShiftMin } = change;
    applyBoardChange(departure, change);
    if (typeof tobtInMin === 'number') setTobt(departure, Date.now() + tobtInMin * millisecondsInMinute);
    if (tobtInMin === null) departure.tobtMs = null;
    if (tobtShiftMin && departure.tobtMs) setTobt(departure, departure.tobtMs + tobtShiftMin * millisecondsInMinute);
    if (change.delayMin && departure.estimatedMs) {
      departure.flight.offBlockMs = Math.max(departure.flight.offBlockMs, departure.estimatedMs);
    }
    if (change.isOffBlock) departure.flight.offBlockMs = Date.now() - millisecondsInSecond;
    await this.publish();
    return summarizeEntry(departure);
  }

  async changeSources({ board, traffic }: SourceSettings): Promise<void> {
    if (board) this.world.state.boardSize = board;
    if (traffic) this.world.state.isTrafficEnabled = traffic === 'normal';
    await this.publish();
  }

  private async publish(): Promise<void> {
    this.trafficCaches.clear();
    this.slotTimes.clear();
    await this.boards.reload();
  }
}

function applyBoardChange(entry: BoardEntry, { delayMin, gate, isCancelled }: BoardChange): void {
  if (delayMin !== undefined) entry.estimatedMs = entry.scheduledMs + delayMin * millisecondsInMinute;
  if (gate) entry.gate = gate;
  if (isCancelled) entry.flight.outcome = 'cancelled';
}

/** Shifts the whole flight in time, and ends a signal loss. Its times on the board stay. */
function moveToPhase(flight: SimulatedFlight, phase: ScriptedPhase): void {
  const shiftMs = Date.now() - getElapsedMs(flight.route, phase) - flight.offBlockMs;
  flight.offBlockMs += shiftMs;
  flight.receivedFromMs &&= flight.receivedFromMs + shiftMs;
  flight.receivedUntilMs = undefined;
}

function summarizeEntry({ flight, direction, scheduledMs }: BoardEntry): ScriptedFlightSummary {
  const { flightNo, callsign, airframe } = flight;
  const flightId = buildFlightId({ flightNo, direction, scheduledMs });
  return { flightId, flightNo, callsign, registration: airframe.registration, icao24: airframe.icao24 };
}
