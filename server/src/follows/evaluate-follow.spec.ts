import { describe, expect, it } from 'vitest';
import {
  buildAirportFollow,
  buildFlightFollow,
  buildRoute,
  buildSlotFollow,
  evaluateAt,
  evaluateSeries,
  observeAircraft,
  observeAirport,
  observeSilence,
  observeSlot,
  toIso,
  toMs,
} from './follows.fixture.js';

const late = observeSlot({ estimated: toIso('13:20') });

describe('an undelivered notification', () => {
  const failedDelay = evaluateAt(buildSlotFollow(), '12:00', late);
  const follow = buildSlotFollow({ state: failedDelay.pendingState });

  it('is yielded again', () => {
    expect(evaluateAt(follow, '12:01', late).notification).toEqual(failedDelay.notification);
  });

  it('is combined with a later event', () => {
    const { notification } = evaluateAt(follow, '12:01', observeSlot({ estimated: toIso('13:20'), gate: 'E20' }));

    expect(notification?.body).toBe(
      'Now expected to leave at 14:20 Amsterdam time. The gate changed from D24 to E20. Alerts can be delayed.',
    );
  });

  it('drops a delay once the flight has left', () => {
    const { notification } = evaluateAt(follow, '13:21', observeSlot({ actual: toIso('13:20') }));

    expect(notification?.body).toBe('Left the gate at 14:20 Amsterdam time.');
  });

  it('outlives the end of the follow', () => {
    const { last } = evaluateSeries(buildFlightFollow(), {
      '12:00': observeAircraft('approach', '12:00'),
      '12:01': observeAircraft('landed', '12:01'),
    });

    const { notification } = evaluateAt(buildFlightFollow({ state: last.pendingState }), '12:30', observeSilence());

    expect(notification?.title).toBe('KL1002 has landed');
  });

  it('has a state that is older than the delivered one', () => {
    expect(Date.parse(failedDelay.pendingState.updatedAt)).toBeLessThan(Date.parse(failedDelay.state.updatedAt));
  });
});

describe('the state', () => {
  it('keeps its time while nothing changes', () => {
    const { last } = evaluateSeries(buildSlotFollow(), { '12:00': observeSlot(), '12:01': observeSlot() });

    expect(last.state.updatedAt).toBe(toIso('12:00'));
  });

  it('becomes newer even on a replica whose clock is behind', () => {
    const { last } = evaluateSeries(buildSlotFollow(), {
      '12:05': observeSlot({ gate: null }),
      '12:04': observeSlot(),
    });

    expect(Date.parse(last.state.updatedAt)).toBeGreaterThan(toMs('12:05'));
  });

  it.each(['', 'not JSON', '{"isEnded":"yes"}'])('restarts when its value is %j', (value) => {
    const follow = buildSlotFollow({ state: { updatedAt: toIso('11:00'), value } });

    expect(evaluateAt(follow, '12:00', observeSlot())).toMatchObject({ isEnded: false, card: { name: 'SlotCard' } });
  });
});

describe('expiry', () => {
  const startedAt = '2027-01-09T00:00:00.000Z';

  it.each([
    ['11:59', false],
    ['12:00', true],
  ])('of a slot follow that started at midnight the day before gives, at %s, isEnded %s', (time, isEnded) => {
    expect(evaluateAt(buildSlotFollow({ startedAt }), time, observeSlot()).isEnded).toBe(isEnded);
  });

  it('stops notifications', () => {
    expect(evaluateAt(buildSlotFollow({ startedAt }), '12:00', late).notification).toBeNull();
  });

  it('does not end an airport follow that the app still sends', () => {
    const follow = buildAirportFollow({ startedAt: '2026-11-01T00:00:00.000Z' });

    expect(evaluateAt(follow, '12:00', observeAirport({})).isEnded).toBe(false);
  });
});

describe('the next check', () => {
  it.each([
    ['16:00', '12:05'],
    ['12:40', '12:01'],
    [null, '12:02'],
  ])('of a flight with the ETA %s is at %s', (eta, nextCheck) => {
    const observation = observeAircraft('cruise', '12:00', { route: buildRoute(eta) });

    expect(evaluateAt(buildFlightFollow(), '12:00', observation).nextCheckAtMs).toBe(toMs(nextCheck));
  });

  it('of a slot is no later than the moment it turns red', () => {
    expect(evaluateAt(buildSlotFollow(), '12:54:40', observeSlot({ tobt: toIso('13:00') })).nextCheckAtMs).toBe(
      toMs('12:55'),
    );
  });
});
