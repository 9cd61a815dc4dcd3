import { Injectable } from '@nestjs/common';
import type { SlotFlight } from '../../../src/schiphol/schiphol.schema.js';
import type { SlotTimes, SlotTimeSource } from '../../../src/schiphol/schiphol.sources.js';
import { ScenarioRegistry } from '../../scenario/scenario.registry.js';
import { FlightWorld } from '../world/flight-world.js';

export const SLOT_TIMES_FEED = 'slotTimes';

@Injectable()
export class SimulatedSlotTimeSource implements SlotTimeSource {
  readonly lookupsPerMinute = 1_000_000;

  constructor(
    private readonly world: FlightWorld,
    private readonly scenario: ScenarioRegistry,
  ) {}

  async fetchSlotTimes({ flightNo, scheduled }: SlotFlight): Promise<SlotTimes | null> {
    this.scenario.throwIfFailing(SLOT_TIMES_FEED);
    const scheduledMs = Date.parse(scheduled);
    const entries = this.world.listBoardEntries({ startMs: scheduledMs, endMs: scheduledMs }, Date.now());
    const entry = entries.find(({ flight }) => flight.flightNo === flightNo);
    if (!entry?.tobtMs || !entry.tsatMs) return null;
    return {
      tobt: new Date(entry.tobtMs).toISOString(),
      tsat: new Date(entry.tsatMs).toISOString(),
      stand: entry.gate,
      runway: entry.flight.route.departureRunway,
    };
  }
}
