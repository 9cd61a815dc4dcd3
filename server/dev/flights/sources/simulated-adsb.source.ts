import { Injectable } from '@nestjs/common';
import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { getDistanceNm } from '../../../src/airports/geo.js';
import type { TimeRange } from '../../../src/schiphol/schiphol.sources.js';
import type { AircraftPosition } from '../../../src/traffic/traffic.schema.js';
import type { AdsbSource, Circle, LookupField, Trace, TraceSample } from '../../../src/traffic/traffic.sources.js';
import { ScenarioRegistry } from '../../scenario/scenario.registry.js';
import { FlightWorld } from '../world/flight-world.js';
import { getReception, type SimulatedFlight } from '../world/simulated-flight.js';
import { sampleFlight } from './flight-sample.js';

export const TRAFFIC_FEED = 'traffic';

/** After a lost signal the last position is still reported for this long, with its true time. */
const LOST_POSITION_RETENTION_MS = 300_000;
const TRACE_INTERVAL_MS = 15_000;

@Injectable()
export class SimulatedAdsbSource implements AdsbSource {
  readonly info = {
    name: 'Simulated traffic',
    credit: 'Flight data: simulated',
    url: 'https://example.com/',
    licenceName: 'CC0 1.0',
    licenceUrl: 'https://creativecommons.org/publicdomain/zero/1.0/',
    historyDays: 7,
  };
  readonly quota = { requestsPerMinute: 1_000_000, requestsPerDay: 1_000_000_000 };
  readonly batchSize = 500;

  constructor(
    private readonly world: FlightWorld,
    private readonly scenario: ScenarioRegistry,
  ) {}

  async fetchCircle(circle: Circle): Promise<AircraftPosition[]> {
    return this.listPositions().filter((position) => getDistanceNm(circle, position) <= circle.radiusNm);
  }

  async fetchMatches(field: LookupField, values: string[]): Promise<AircraftPosition[]> {
    return this.listPositions().filter((position) => values.includes(position[field] ?? ''));
  }

  async fetchTrace(icao24: string, date: string | null): Promise<Trace | null> {
    this.scenario.throwIfFailing(TRAFFIC_FEED);
    const startMs = date === null ? Date.now() - millisecondsInDay : Date.parse(date);
    const day = { startMs, endMs: Math.min(Date.now(), startMs + millisecondsInDay) };
    const flights = this.world.listFlights(day, icao24).filter(({ outcome }) => outcome !== 'cancelled');
    const samples = flights.flatMap((flight) => sampleTrace(flight, day));
    const airframe = flights[0]?.airframe;
    return airframe && samples.length > 0
      ? { registration: airframe.registration, type: airframe.type, samples }
      : null;
  }

  private listPositions(): AircraftPosition[] {
    this.scenario.throwIfFailing(TRAFFIC_FEED);
    const nowMs = Date.now();
    return this.world
      .listFlights({ startMs: nowMs, endMs: nowMs })
      .filter((flight) => isReported(flight, nowMs))
      .map((flight) => toPosition(flight, Math.min(nowMs, getReception(flight).endMs)));
  }
}

function isReported(flight: SimulatedFlight, nowMs: number): boolean {
  const { startMs, endMs } = getReception(flight);
  const retentionMs = flight.receivedUntilMs === undefined ? 0 : LOST_POSITION_RETENTION_MS;
  return flight.outcome !== 'cancelled' && nowMs >= startMs && nowMs <= endMs + retentionMs;
}

function toPosition(flight: SimulatedFlight, seenAtMs: number): AircraftPosition {
  const wholeSecondMs = Math.floor(seenAtMs / millisecondsInSecond) * millisecondsInSecond;
  const { timeMs, ...sample } = sampleFlight(flight, wholeSecondMs);
  return { ...flight.airframe, ...sample, seenAt: new Date(timeMs).toISOString() };
}

function sampleTrace(flight: SimulatedFlight, day: TimeRange): TraceSample[] {
  const { startMs, endMs } = getReception(flight);
  const firstIndex = Math.ceil(Math.max(startMs, day.startMs) / TRACE_INTERVAL_MS);
  const endIndex = Math.ceil(Math.min(endMs, day.endMs) / TRACE_INTERVAL_MS);
  return range(firstIndex, endIndex).map((index) => sampleFlight(flight, index * TRACE_INTERVAL_MS));
}
