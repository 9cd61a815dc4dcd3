import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { buildPosition } from '../traffic.fixture.js';
import { LastPositionStore } from './last-position.store.js';

describe('LastPositionStore', () => {
  const position = buildPosition();

  it('holds at most 40,000 aircraft', () => {
    const store = new LastPositionStore();

    store.recordPositions(range(40_001).map((index) => ({ ...position, icao24: index.toString(16) })));

    expect(store.listPositions()).toHaveLength(40_000);
  });

  it('keeps a position when an older one arrives', () => {
    const store = new LastPositionStore();

    store.recordPositions([position, { ...position, seenAt: '2020-01-01T00:00:00Z' }]);

    expect(store.findPosition(position.icao24)).toBe(position);
  });
});
