import { Injectable } from '@nestjs/common';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { OnDemandCache } from '../../upstream/on-demand-cache.js';
import { formatUtcDate } from '../position-format.js';
import type { Trace } from '../traffic.sources.js';
import { AdsbGateway, type Requester } from './adsb.gateway.js';

const MAX_SAMPLE_COUNT = 150_000;
const TRACE_OVERHEAD = 20;

/** A trace with the time up to which it is complete. */
export interface TraceSnapshot extends Trace {
  fetchedAtMs: number;
}

function createCache(freshForMs: number): OnDemandCache<Trace | null> {
  return new OnDemandCache({
    freshForMs,
    maxAgeMs: millisecondsInDay,
    maxSize: MAX_SAMPLE_COUNT,
    getSize: (trace) => (trace?.samples.length ?? 0) + TRACE_OVERHEAD,
  });
}

@Injectable()
export class TraceRepository {
  private readonly growingTraces = createCache(millisecondsInMinute);
  private readonly finishedTraces = createCache(6 * millisecondsInHour);

  constructor(private readonly gateway: AdsbGateway) {}

  /** Returns at least the last 24 hours. */
  getCurrentTrace(icao24: string, requester: Requester): Promise<TraceSnapshot> {
    return this.getTraceAround(icao24, formatUtcDate(Date.now()), requester);
  }

  /** Returns the UTC day `date` with the days beside it, so that a leg across midnight is whole. */
  async getTraceAround(icao24: string, date: string, requester: Requester): Promise<TraceSnapshot> {
    const dates = this.gateway.getSource().info.historyDays > 0 ? this.listAvailableDates(date) : [null];
    const entries = await Promise.all(
      dates.map((day) =>
        this.selectCache(day).getOrLoad(`${icao24}:${day}`, () =>
          this.gateway.sendRequest(requester, (source) => source.fetchTrace(icao24, day)),
        ),
      ),
    );
    const traces = entries.flatMap(({ value }) => value ?? []);
    return {
      registration: traces.at(-1)?.registration ?? null,
      type: traces.at(-1)?.type ?? null,
      samples: traces.flatMap(({ samples }) => samples),
      fetchedAtMs: entries.at(-1)?.fetchedAtMs ?? Date.now(),
    };
  }

  /** Returns the first UTC day that the provider still has in full. */
  getOldestDate(): string {
    return formatUtcDate(Date.now() - this.gateway.getSource().info.historyDays * millisecondsInDay);
  }

  clear(): void {
    this.growingTraces.clear();
    this.finishedTraces.clear();
  }

  private listAvailableDates(date: string): string[] {
    return [-1, 0, 1]
      .map((dayOffset) => formatUtcDate(Date.parse(date) + dayOffset * millisecondsInDay))
      .filter((day) => day >= this.getOldestDate() && day <= formatUtcDate(Date.now()));
  }

  private selectCache(date: string | null): OnDemandCache<Trace | null> {
    return date !== null && date < formatUtcDate(Date.now()) ? this.finishedTraces : this.growingTraces;
  }
}
