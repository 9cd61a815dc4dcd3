import { describe, expect, it } from 'vitest';
import {
  buildBoardFlight,
  buildFlightFollow,
  buildRoute,
  evaluateSeries,
  FOLLOW_ID,
  observeAircraft,
  observeSilence,
  toIso,
  toMs,
} from '../follows.fixture.js';

const follow = buildFlightFollow({ referenceArrivalAt: toIso('12:12'), offAt: toIso('11:29') });
const descending = observeAircraft('descent', '12:00', { route: buildRoute('12:12') });

describe('the flight card', () => {
  it('shows the phase, route, ETA and delay of an airborne flight', () => {
    const { props } = evaluateSeries(follow, { '12:00': descending });

    expect(props).toEqual({
      followId: FOLLOW_ID,
      palette: 'dim',
      link: 'rampside://map?icao24=484a12&lat=52.1&lon=2.5&seenAt=2027-01-10T12%3A00%3A00.000Z',
      title: 'KL1002',
      subtitle: 'PH-BXA',
      status: 'airborne',
      statusLabel: 'Descent',
      statusTone: 'accent',
      gate: null,
      origin: 'LHR',
      destination: 'AMS',
      departureAtMs: toMs('11:29'),
      arrivalAtMs: toMs('12:12'),
      isArrivalEstimated: true,
      progress: 0.6,
      detailLabel: 'Lands in about 12 min',
      delayMin: 0,
      delayLabel: 'On time',
      delayTone: 'good',
      lastSeenAtMs: toMs('12:00'),
      updatedAtMs: toMs('12:00'),
      staleAtMs: toMs('12:10'),
    });
  });

  it.each([
    ['12:16', 'On time'],
    ['12:17', '5 min late'],
    ['14:12', '2 h late'],
    ['12:04', '8 min early'],
  ])('labels the ETA %s as "%s"', (eta, delayLabel) => {
    const { props } = evaluateSeries(follow, {
      '12:00': observeAircraft('cruise', '12:00', { route: buildRoute(eta) }),
    });

    expect(props).toMatchObject({ delayLabel });
  });

  it('waits for an aircraft that does not transmit yet', () => {
    const { props } = evaluateSeries(buildFlightFollow(), { '12:00': observeSilence() });

    expect(props).toMatchObject({
      status: 'waiting',
      detailLabel: 'Not transmitting yet',
      link: 'rampside://map?icao24=484a12',
    });
  });

  it("shows the board's time and gate before departure", () => {
    const { props } = evaluateSeries(buildFlightFollow({ keyType: 'flightNumber', key: 'KL1017' }), {
      '12:00': observeSilence({ boardFlight: buildBoardFlight() }),
    });

    expect(props).toMatchObject({
      origin: 'AMS',
      destination: 'LHR',
      gate: 'D24',
      departureAtMs: toMs('13:00'),
      link: 'rampside://boards',
    });
  });

  it.each([
    ['12:05', 'airborne'],
    ['12:05:01', 'no-signal'],
  ])('at %s after a last position at 12:00 is %s', (time, status) => {
    const { props } = evaluateSeries(follow, { '12:00': descending, [time]: observeSilence() });

    expect(props).toMatchObject({
      status,
      lastSeenAtMs: toMs('12:00'),
      link: expect.stringContaining('lat=52.1&lon=2.5'),
    });
  });

  it('does not promise a landing that is overdue without a signal', () => {
    const { props } = evaluateSeries(follow, { '12:00': descending, '12:20': observeSilence() });

    expect(props).toMatchObject({ detailLabel: 'Landing not confirmed' });
  });

  it('shows the actual landing time', () => {
    const { props } = evaluateSeries(follow, {
      '12:00': descending,
      '12:11': observeAircraft('landed', '12:10', { groundAirport: 'AMS' }),
    });

    expect(props).toMatchObject({
      status: 'landed',
      arrivalAtMs: toMs('12:10'),
      isArrivalEstimated: false,
      progress: 1,
      detailLabel: 'Arrived at AMS',
      staleAtMs: null,
    });
  });

  it('names the airport of the landing when it is not the one of the route', () => {
    const { props } = evaluateSeries(follow, {
      '12:00': descending,
      '12:11': observeAircraft('landed', '12:10', { groundAirport: 'RTM' }),
    });

    expect(props).toMatchObject({ destination: 'RTM', delayLabel: null });
  });

  it.each(['cancelled', 'diverted'] as const)('has no arrival time when the flight is %s', (status) => {
    const boardFlight = buildBoardFlight({ direction: 'arr', status, estimated: toIso('13:30') });

    const { props } = evaluateSeries(follow, { '12:00': observeSilence({ boardFlight }) });

    expect(props).toMatchObject({ status, statusTone: 'urgent', arrivalAtMs: null, delayLabel: null });
  });
});
