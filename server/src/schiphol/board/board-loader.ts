import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { BoardRecord, BoardSource } from '../schiphol.sources.js';

const WINDOW_BEFORE_MS = 12 * millisecondsInHour;
const WINDOW_AFTER_MS = 22 * millisecondsInHour;
/** The window loads in segments, so a failed page repeats only its own segment. */
const SEGMENT_MS = 2 * millisecondsInHour;
/** Covers the clock error against the source and updates that become visible late. */
const UPDATE_OVERLAP_MS = 2 * millisecondsInMinute;
/** After a longer outage nearly every flight has changed, and the window loads again. */
const MAX_UPDATE_GAP_MS = 3 * millisecondsInHour;

/** Loads a moving time window once, then merges the source's updates into it. */
export class BoardLoader {
  private readonly recordsBySourceId = new Map<string, BoardRecord>();
  private loadedUntilMs = 0;
  private updatedAtMs = 0;

  /** Resolves with the complete window or rejects. The segments loaded before a failure are kept for the next call. */
  async load(source: BoardSource, nowMs: number): Promise<BoardRecord[]> {
    if (nowMs - this.updatedAtMs > MAX_UPDATE_GAP_MS) this.restart(nowMs);

    while (this.loadedUntilMs < nowMs + WINDOW_AFTER_MS) {
      const segment = { startMs: this.loadedUntilMs, endMs: this.loadedUntilMs + SEGMENT_MS };
      this.merge(await source.fetchScheduled(segment));
      this.loadedUntilMs = segment.endMs;
    }

    // The range ends in the future: a flight that left it between two pages would shift another off its page.
    const updateRange = { startMs: this.updatedAtMs - UPDATE_OVERLAP_MS, endMs: nowMs + millisecondsInHour };
    this.merge(await source.fetchUpdated(updateRange));
    this.updatedAtMs = nowMs;

    this.removeOutsideWindow(nowMs);
    return [...this.recordsBySourceId.values()];
  }

  private restart(nowMs: number): void {
    this.recordsBySourceId.clear();
    this.loadedUntilMs = nowMs - WINDOW_BEFORE_MS;
    this.updatedAtMs = nowMs;
  }

  private merge(records: BoardRecord[]): void {
    for (const record of records) this.recordsBySourceId.set(record.sourceId, record);
  }

  private removeOutsideWindow(nowMs: number): void {
    for (const { sourceId, scheduledMs, estimatedMs, actualMs } of this.recordsBySourceId.values()) {
      const isTooOld = (actualMs ?? estimatedMs ?? scheduledMs) < nowMs - WINDOW_BEFORE_MS;
      if (isTooOld || scheduledMs > this.loadedUntilMs) this.recordsBySourceId.delete(sourceId);
    }
  }
}
