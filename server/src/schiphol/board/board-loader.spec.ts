import { describe, expect, it } from 'vitest';
import { buildBoardRecord } from '../schiphol.fixture.js';
import type { BoardRecord, TimeRange } from '../schiphol.sources.js';
import { BoardLoader } from './board-loader.js';

const HOUR_MS = 3_600_000;
const NOW_MS = Date.parse('2027-01-10T13:00Z');

function createSource(records: BoardRecord[]) {
  const source = {
    records,
    scheduledRanges: [] as TimeRange[],
    failingTimeMs: null as number | null,
    async fetchScheduled(range: TimeRange) {
      source.scheduledRanges.push(range);
      if (source.failingTimeMs !== null && range.endMs > source.failingTimeMs) throw new Error('page failed');
      return source.records.filter(({ scheduledMs }) => scheduledMs >= range.startMs && scheduledMs <= range.endMs);
    },
    async fetchUpdated(range: TimeRange) {
      return source.records.filter(({ updatedAtMs }) => updatedAtMs >= range.startMs && updatedAtMs <= range.endMs);
    },
  };
  return source;
}

describe('BoardLoader', () => {
  it('requests no scheduled time twice', async () => {
    const source = createSource([]);
    const loader = new BoardLoader();

    for (const elapsedMs of [0, 30_000, 60_000, 2 * HOUR_MS]) await loader.load(source, NOW_MS + elapsedMs);

    const startTimes = source.scheduledRanges.map(({ startMs }) => startMs);
    expect(new Set(startTimes).size).toBe(startTimes.length);
  });

  it('replaces an updated flight, also when its schedule moves', async () => {
    const source = createSource([buildBoardRecord()]);
    const loader = new BoardLoader();
    await loader.load(source, NOW_MS);
    const movedRecord = buildBoardRecord({ scheduledMs: NOW_MS + 12 * HOUR_MS, updatedAtMs: NOW_MS + 10_000 });
    source.records = [movedRecord];

    expect(await loader.load(source, NOW_MS + 30_000)).toEqual([movedRecord]);
  });

  it('rejects rather than return a window with a missing segment', async () => {
    const source = createSource([buildBoardRecord()]);
    source.failingTimeMs = NOW_MS + 10 * HOUR_MS;

    await expect(new BoardLoader().load(source, NOW_MS)).rejects.toThrow('page failed');
  });

  it('resumes at the failed segment and keeps the earlier ones', async () => {
    const source = createSource([buildBoardRecord()]);
    const loader = new BoardLoader();
    source.failingTimeMs = NOW_MS + 10 * HOUR_MS;
    await loader.load(source, NOW_MS).catch(() => []);
    Object.assign(source, { failingTimeMs: null, scheduledRanges: [] });

    const records = await loader.load(source, NOW_MS + 30_000);

    expect(source.scheduledRanges[0]?.startMs).toBe(NOW_MS + 10 * HOUR_MS);
    expect(records).toHaveLength(1);
  });

  it('drops a flight 12 hours after its time', async () => {
    const source = createSource([buildBoardRecord({ scheduledMs: NOW_MS - 11 * HOUR_MS })]);
    const loader = new BoardLoader();
    await loader.load(source, NOW_MS);

    expect(await loader.load(source, NOW_MS + 2 * HOUR_MS)).toEqual([]);
  });

  it('adds the flights that enter the window', async () => {
    const source = createSource([buildBoardRecord({ scheduledMs: NOW_MS + 23 * HOUR_MS })]);
    const loader = new BoardLoader();
    await loader.load(source, NOW_MS);

    expect(await loader.load(source, NOW_MS + 2 * HOUR_MS)).toHaveLength(1);
  });
});
