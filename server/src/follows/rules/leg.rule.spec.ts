import { describe, expect, it } from 'vitest';
import {
  buildBoardFlight,
  buildFlightFollow,
  buildRoute,
  evaluateSeries,
  observeAircraft,
  observeSilence,
  toIso,
  toMs,
} from '../follows.fixture.js';

const follow = buildFlightFollow();
const lostNearSchiphol = {
  ...observeSilence().phaseRules,
  findProbableLanding: () => ({ icao: 'EHAM', onAtMs: toMs('12:02') }),
};

describe('a flight follow', () => {
  it('notifies takeoff and landing once each', () => {
    const { titles } = evaluateSeries(follow, {
      '12:00': observeAircraft('ground', '12:00'),
      '12:01': observeAircraft('takeoff', '12:01'),
      '12:02': observeAircraft('climb', '12:02'),
      '12:40': observeAircraft('landed', '12:40'),
      '12:41': observeAircraft('landed', '12:41'),
    });

    expect(titles).toEqual(['KL1002 has taken off', 'KL1002 has landed']);
  });

  it('notifies the takeoff of a flight number that was not transmitting', () => {
    const { notifications } = evaluateSeries(buildFlightFollow({ keyType: 'flightNumber', key: 'DL9350' }), {
      '12:00': observeSilence(),
      '12:01': observeAircraft('climb', '12:01', { route: buildRoute('13:00') }),
    });

    expect(notifications).toMatchObject([{ title: 'DL9350 has taken off', body: 'On its way to AMS.' }]);
  });

  it('does not announce a takeoff for a flight that enters reception in cruise', () => {
    const { titles } = evaluateSeries(buildFlightFollow({ keyType: 'flightNumber', key: 'DL9350' }), {
      '12:00': observeSilence(),
      '15:00': observeAircraft('cruise', '15:00'),
    });

    expect(titles).toEqual(['DL9350 is in the air']);
  });

  it('does not date the takeoff by a position long after the last one on the ground', () => {
    const { props } = evaluateSeries(follow, {
      '12:00': observeAircraft('ground', '12:00'),
      '12:50': observeAircraft('cruise', '12:50'),
    });

    expect(props).toMatchObject({ status: 'airborne', departureAtMs: null });
  });

  it('observes the aircraft by its address once the flight number has found it', () => {
    const { last } = evaluateSeries(buildFlightFollow({ keyType: 'flightNumber', key: 'KL1002' }), {
      '12:00': observeAircraft('climb', '12:00'),
    });

    expect(JSON.parse(last.subjectKey)).toMatchObject({ icao24: '484a12', flightNumber: null });
  });

  it('reports no takeoff for an aircraft that was airborne when it was followed', () => {
    const { titles } = evaluateSeries(follow, {
      '12:00': observeSilence({ hasProviderAnswered: false }),
      '12:01': observeAircraft('cruise', '12:01'),
    });

    expect(titles).toEqual([]);
  });

  it('waits for the next leg of an aircraft that is on the ground when it is followed', () => {
    const { last } = evaluateSeries(follow, { '12:00': observeAircraft('landed', '12:00') });

    expect(last.isEnded).toBe(false);
  });

  it('ignores the leg after its own', () => {
    const { titles } = evaluateSeries(follow, {
      '12:00': observeAircraft('approach', '12:00'),
      '12:01': observeAircraft('landed', '12:01'),
      '13:00': observeAircraft('takeoff', '13:00'),
    });

    expect(titles).toEqual(['KL1002 has landed']);
  });

  it('names the airport of the landing', () => {
    const { notifications } = evaluateSeries(follow, {
      '12:00': observeAircraft('approach', '12:00'),
      '12:01': observeAircraft('landed', '12:01', { groundAirport: 'AMS' }),
    });

    expect(notifications).toMatchObject([{ title: 'KL1002 has landed', body: 'It is on the ground at AMS.' }]);
  });

  it('stays on the leg through a touch-and-go', () => {
    const { last } = evaluateSeries(follow, {
      '12:00': observeAircraft('approach', '12:00'),
      '12:01': observeAircraft('approach', '12:01', { position: { onGround: true, gsKt: 110 } }),
      '12:02': observeAircraft('climb', '12:02'),
    });

    expect(last.isEnded).toBe(false);
  });

  it('takes silence after a ground position as the landing', () => {
    const { titles } = evaluateSeries(follow, {
      '12:00': observeAircraft('approach', '12:00'),
      '12:01': observeAircraft('approach', '12:01', { position: { onGround: true, gsKt: 110 } }),
      '12:02': observeSilence(),
    });

    expect(titles).toEqual(['KL1002 has landed']);
  });

  it('says "probably" when the signal was lost on approach', () => {
    const { titles } = evaluateSeries(follow, {
      '12:00': observeAircraft('approach', '12:00'),
      '12:11': observeSilence({ phaseRules: lostNearSchiphol }),
    });

    expect(titles).toEqual(['KL1002 has probably landed']);
  });

  it('concludes no landing from a provider failure', () => {
    const { last } = evaluateSeries(follow, {
      '12:00': observeAircraft('approach', '12:00'),
      '12:11': observeSilence({ phaseRules: lostNearSchiphol, hasProviderAnswered: false }),
    });

    expect(last.isEnded).toBe(false);
  });

  it.each([
    ['KLM1002', false],
    ['KLM1197', true],
  ])('after a long gap with the callsign %s has isEnded %s', (callsign, isEnded) => {
    const { last } = evaluateSeries(follow, {
      '12:00': observeAircraft('cruise', '12:00'),
      '15:00': observeAircraft('cruise', '15:00', { position: { callsign } }),
    });

    expect(last.isEnded).toBe(isEnded);
  });

  it('ignores a position older than its last one', () => {
    const { props } = evaluateSeries(follow, {
      '12:01': observeAircraft('climb', '12:01'),
      '12:02': observeAircraft('ground', '12:00'),
    });

    expect(props).toMatchObject({ statusLabel: 'Climb', lastSeenAtMs: toMs('12:01') });
  });
});

describe('a flight follow on the Schiphol board', () => {
  const arrival = buildBoardFlight({ direction: 'arr', flightNo: 'KL1002' });

  it('notifies one landing when the board and ADS-B report it together', () => {
    const landed = { ...arrival, actual: toIso('12:01'), belt: '14' };

    const { notifications } = evaluateSeries(follow, {
      '12:00': observeAircraft('approach', '12:00', { boardFlight: arrival }),
      '12:01': observeAircraft('landed', '12:01', { boardFlight: landed }),
    });

    expect(notifications).toMatchObject([{ body: 'Landed at Schiphol at 13:01 Amsterdam time. Baggage belt 14.' }]);
  });

  it('notifies one landing when the board reports it later', () => {
    const { titles } = evaluateSeries(follow, {
      '12:00': observeAircraft('approach', '12:00', { boardFlight: arrival }),
      '12:01': observeAircraft('landed', '12:01', { boardFlight: arrival }),
      '12:03': observeSilence({ boardFlight: { ...arrival, actual: toIso('12:01') } }),
    });

    expect(titles).toEqual(['KL1002 has landed']);
  });

  it('notifies the takeoff and not the off-block', () => {
    const departed = buildBoardFlight({ actual: toIso('13:00'), status: 'departed' });

    const { titles } = evaluateSeries(follow, {
      '12:59': observeAircraft('ground', '12:59', { boardFlight: buildBoardFlight() }),
      '13:01': observeAircraft('ground', '13:01', { boardFlight: departed }),
      '13:12': observeAircraft('takeoff', '13:12', { boardFlight: departed }),
    });

    expect(titles).toEqual(['KL1017 has taken off']);
  });

  it('ends at a cancellation', () => {
    const { last } = evaluateSeries(follow, {
      '12:00': observeSilence({ boardFlight: arrival }),
      '12:01': observeSilence({ boardFlight: { ...arrival, status: 'cancelled' } }),
    });

    expect(last).toMatchObject({ isEnded: true, notification: { kind: 'cancellation' } });
  });

  it('follows a diverted flight to its landing', () => {
    const boardFlight = { ...arrival, status: 'diverted' } as const;

    const { titles } = evaluateSeries(follow, {
      '12:00': observeAircraft('cruise', '12:00', { boardFlight: arrival }),
      '12:01': observeAircraft('descent', '12:01', { boardFlight }),
      '12:20': observeAircraft('landed', '12:20', { boardFlight }),
    });

    expect(titles).toEqual(['KL1002 is diverted', 'KL1002 has landed']);
  });
});
