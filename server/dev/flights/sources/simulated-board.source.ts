import { Injectable } from '@nestjs/common';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { range } from 'es-toolkit';
import type { BoardRecord, BoardSource, TimeRange } from '../../../src/schiphol/schiphol.sources.js';
import { ScenarioRegistry } from '../../scenario/scenario.registry.js';
import { pickSeededItem } from '../../seeded-random.js';
import { toBoardRecord } from '../world/board-entry.js';
import { FlightWorld } from '../world/flight-world.js';

export const BOARD_FEED = 'board';

/** With the timetable's flights, the focus tab then holds more than 1,500. */
const CHARTER_FLIGHT_COUNT = 700;
const CHARTER_INTERVAL_MS = 1.5 * millisecondsInMinute;
const CHARTER_AIRPORTS = ['AYT', 'HER', 'TFS', 'LPA', 'RHO', 'HRG', 'CUR'];

@Injectable()
export class SimulatedBoardSource implements BoardSource {
  constructor(
    private readonly world: FlightWorld,
    private readonly scenario: ScenarioRegistry,
  ) {}

  async fetchScheduled(timeRange: TimeRange): Promise<BoardRecord[]> {
    this.scenario.throwIfFailing(BOARD_FEED);
    if (this.world.state.boardSize === 'empty') return [];
    const nowMs = Date.now();
    return this.world.listBoardEntries(timeRange, nowMs).map((entry) => toBoardRecord(entry, nowMs));
  }

  /** Any flight can change with the passing of time, so every flight within a day counts as updated. */
  async fetchUpdated(): Promise<BoardRecord[]> {
    const nowMs = Date.now();
    const records = await this.fetchScheduled({ startMs: nowMs - millisecondsInDay, endMs: nowMs + millisecondsInDay });
    if (this.world.state.boardSize !== 'large') return records;
    return [...records, ...range(CHARTER_FLIGHT_COUNT).map((index) => this.createCharterRecord(index, nowMs))];
  }

  private createCharterRecord(index: number, nowMs: number): BoardRecord {
    const flightNo = `OR${1001 + index}`;
    return {
      sourceId: flightNo,
      flightNo,
      codeshares: [],
      direction: index % 2 === 0 ? 'dep' : 'arr',
      airportIata: pickSeededItem(flightNo, CHARTER_AIRPORTS),
      registration: null,
      scheduledMs: this.world.state.departure.scheduledMs + millisecondsInHour + index * CHARTER_INTERVAL_MS,
      estimatedMs: null,
      actualMs: null,
      stateCodes: ['SCH'],
      gate: null,
      belt: null,
      updatedAtMs: nowMs,
    };
  }
}
