import { describe, expect, it } from 'vitest';
import type { SlotFlight } from '../../schiphol/schiphol.schema.js';
import { buildSlotFollow, evaluateSeries, observeSlot, toIso } from '../follows.fixture.js';

function evaluateBoard(...changes: Partial<SlotFlight>[]) {
  const entries = changes.map((change, index) => [`12:0${index}`, observeSlot(change)]);
  return evaluateSeries(buildSlotFollow(), Object.fromEntries(entries));
}

describe('board notifications', () => {
  it.each<[string, Partial<SlotFlight>, string]>([
    ['KL1017 is cancelled', { status: 'cancelled' }, 'Check with the airline for other flights.'],
    ['KL1017 is diverted', { status: 'diverted' }, 'Schiphol lists this flight as diverted.'],
    ['KL1017 moved to gate E20', { gate: 'E20' }, 'The gate changed from D24 to E20.'],
    ['KL1017 has departed', { actual: toIso('12:01') }, 'Left the gate at 13:01 Amsterdam time.'],
    [
      'KL1017 has landed',
      { direction: 'arr', actual: toIso('12:01'), belt: '14' },
      'Landed at Schiphol at 13:01 Amsterdam time. Baggage belt 14.',
    ],
  ])('says "%s" once', (title, change, body) => {
    const { notifications } = evaluateBoard({}, change, change);

    expect(notifications).toMatchObject([{ title, body }]);
  });

  it('treats the first observation as the baseline', () => {
    expect(evaluateBoard({ gate: 'E20', tobt: toIso('13:10') }).titles).toEqual([]);
  });

  it('does not call the first gate a change', () => {
    expect(evaluateBoard({ gate: null }, { gate: 'D24' }).titles).toEqual([]);
  });

  it('remembers the gate while the board omits it', () => {
    expect(evaluateBoard({}, { gate: null }, { gate: 'E20' }).titles).toEqual(['KL1017 moved to gate E20']);
  });

  it.each([
    ['13:04', 0],
    ['13:05', 1],
    ['12:55', 1],
  ])('with TOBT moving from 13:00 to %s notifies %i times', (tobt, count) => {
    const moved = { tobt: toIso(tobt) };

    expect(evaluateBoard({ tobt: toIso('13:00') }, moved, moved).titles).toHaveLength(count);
  });

  it('adds up small TSAT moves', () => {
    const { notifications } = evaluateBoard(
      { tsat: toIso('13:00') },
      { tsat: toIso('13:03') },
      { tsat: toIso('13:06') },
    );

    expect(notifications).toMatchObject([{ body: 'TSAT moved from 14:00 to 14:06 Amsterdam time.' }]);
  });

  it('is silent when slot times are unreadable for a cycle', () => {
    expect(evaluateBoard({ tobt: toIso('13:00') }, { tobt: null }, { tobt: toIso('13:00') }).titles).toEqual([]);
  });

  it('reports only the cancellation when the gate and the estimate change with it', () => {
    const { notifications } = evaluateBoard({}, { status: 'cancelled', gate: 'E20', estimated: toIso('15:00') });

    expect(notifications).toMatchObject([{ body: 'Check with the airline for other flights.' }]);
  });

  it.each(['departed', 'landed', 'cancelled', 'diverted'] as const)('ends a slot follow that has %s', (status) => {
    expect(evaluateBoard({}, { status }).last.isEnded).toBe(true);
  });

  it('keeps the follow without a card while the board lacks the flight', () => {
    const { last } = evaluateSeries(buildSlotFollow(), {
      '12:00': observeSlot(),
      '12:01': { kind: 'slot', boardFlight: null },
    });

    expect(last).toMatchObject({ card: null, notification: null, isEnded: false });
  });
});
