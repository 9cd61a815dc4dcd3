import { describe, expect, it } from 'vitest';
import {
  buildBoardFlight,
  buildFlightFollow,
  buildRoute,
  buildSlotFollow,
  evaluateSeries,
  FOLLOW_ID,
  observeAircraft,
  observeSlot,
  toIso,
} from '../follows.fixture.js';

const NOTIFICATION_ID = '2027-01-10-dep-KL1017.delay';

const late = observeSlot({ estimated: toIso('13:20') });

describe('a delay on the board', () => {
  it('notifies with the new time and the caveat', () => {
    const { notifications } = evaluateSeries(buildSlotFollow(), { '12:00': observeSlot(), '12:01': late });

    expect(notifications).toEqual([
      {
        id: NOTIFICATION_ID,
        followId: FOLLOW_ID,
        kind: 'delay',
        title: 'KL1017 is delayed 20 min',
        body: 'Now expected to leave at 14:20 Amsterdam time. Alerts can be delayed.',
        link: 'rampside://boards',
      },
    ]);
  });

  it.each([
    ['13:14:59', 15, 0],
    ['13:15', 15, 1],
    ['13:20', 30, 0],
    ['13:05', 5, 1],
    ['12:30', 15, 0],
  ])('with the estimate %s and a threshold of %i min notifies %i times', (estimate, delayThresholdMin, count) => {
    const follow = buildSlotFollow({ delayThresholdMin });

    const { notifications } = evaluateSeries(follow, { '12:00': observeSlot({ estimated: toIso(estimate) }) });

    expect(notifications).toHaveLength(count);
  });

  it('stops repeating once the estimate is over 30 minutes in the past', () => {
    const { notifications } = evaluateSeries(buildSlotFollow(), { '13:15': late, '13:51': late, '18:00': late });

    expect(notifications).toHaveLength(1);
  });

  it('is silent without the bell', () => {
    const { titles } = evaluateSeries(buildSlotFollow({ notifyDelay: false }), {
      '12:00': observeSlot(),
      '12:01': late,
    });

    expect(titles).toEqual([]);
  });

  it('is not repeated within 30 minutes', () => {
    const { titles } = evaluateSeries(buildSlotFollow(), { '12:00': late, '12:01': late, '12:29:59': late });

    expect(titles).toHaveLength(1);
  });

  it('is repeated after 30 minutes under the same identifier', () => {
    const { notifications } = evaluateSeries(buildSlotFollow(), { '12:00': late, '12:30': late });

    expect(notifications.map(({ id }) => id)).toEqual([NOTIFICATION_ID, NOTIFICATION_ID]);
  });

  it('has the same identifier for a follow of the aircraft', () => {
    const { notifications } = evaluateSeries(buildFlightFollow(), {
      '12:00': observeAircraft('ground', '12:00', { boardFlight: late.boardFlight }),
    });

    expect(notifications.map(({ id }) => id)).toEqual([NOTIFICATION_ID]);
  });

  it('stops at the actual time', () => {
    const departed = observeSlot({ estimated: toIso('13:20'), actual: toIso('13:25') });

    const { titles } = evaluateSeries(buildSlotFollow(), { '12:00': late, '13:26': departed });

    expect(titles).toEqual(['KL1017 is delayed 20 min', 'KL1017 has departed']);
  });

  it('is not held back by an earlier gate change', () => {
    const { titles } = evaluateSeries(buildSlotFollow(), {
      '12:00': observeSlot({ gate: 'C7' }),
      '12:01': observeSlot(),
      '12:02': late,
    });

    expect(titles).toEqual(['KL1017 moved to gate D24', 'KL1017 is delayed 20 min']);
  });
});

describe('a delay that also moves TOBT', () => {
  const onTime = observeSlot({ tobt: toIso('13:00') });
  const bothMoved = observeSlot({ estimated: toIso('13:20'), tobt: toIso('13:20') });

  it('is one message', () => {
    const { notifications } = evaluateSeries(buildSlotFollow(), {
      '12:00': onTime,
      '12:01': bothMoved,
      '12:02': bothMoved,
    });

    expect(notifications.map(({ body }) => body)).toEqual([
      'Now expected to leave at 14:20 Amsterdam time. TOBT moved from 14:00 to 14:20 Amsterdam time. Alerts can be delayed.',
    ]);
  });

  it.each([
    ['the estimate', observeSlot({ estimated: toIso('13:20'), tobt: toIso('13:00') })],
    ['TOBT', observeSlot({ tobt: toIso('13:20') })],
  ])('is one message when %s moves a cycle earlier', (_name, firstMove) => {
    const { titles } = evaluateSeries(buildSlotFollow(), { '12:00': onTime, '12:01': firstMove, '12:02': bothMoved });

    expect(titles).toHaveLength(1);
  });

  it('notifies again when TOBT then moves far past the estimate', () => {
    const laterTobt = observeSlot({ estimated: toIso('13:20'), tobt: toIso('14:00') });

    const { titles } = evaluateSeries(buildSlotFollow(), { '12:00': onTime, '12:01': bothMoved, '12:02': laterTobt });

    expect(titles).toEqual(['KL1017 is delayed 20 min', 'KL1017 has a new slot time']);
  });
});

describe('the delay of a followed aircraft', () => {
  const follow = buildFlightFollow({ referenceArrivalAt: toIso('13:00') });

  it('is measured from the arrival time that the user confirmed', () => {
    const { notifications } = evaluateSeries(follow, {
      '12:00': observeAircraft('cruise', '12:00', { route: buildRoute('14:20') }),
    });

    expect(notifications).toMatchObject([
      {
        title: 'KL1002 is delayed 1 h 20 min',
        body: 'Now expected to land about 1 h 20 min after the time you confirmed. Alerts can be delayed.',
      },
    ]);
  });

  it("uses the board's times for an arrival at Schiphol", () => {
    const boardFlight = buildBoardFlight({
      direction: 'arr',
      flightNo: 'KL1002',
      scheduled: toIso('12:30'),
      estimated: toIso('12:55'),
    });

    const { titles } = evaluateSeries(follow, {
      '12:00': observeAircraft('cruise', '12:00', { route: buildRoute('13:00'), boardFlight }),
    });

    expect(titles).toEqual(['KL1002 is delayed 25 min']);
  });

  it('ignores the departure delay once the aircraft has left Schiphol', () => {
    const boardFlight = buildBoardFlight({ scheduled: toIso('11:00'), estimated: toIso('11:40') });

    const { titles } = evaluateSeries(follow, {
      '12:00': observeAircraft('cruise', '12:00', { route: buildRoute('13:00'), boardFlight }),
    });

    expect(titles).toEqual([]);
  });

  it('is unknown without a route', () => {
    const { props } = evaluateSeries(follow, { '14:00': observeAircraft('cruise', '14:00') });

    expect(props).toMatchObject({ delayMin: null, delayLabel: null });
  });
});
