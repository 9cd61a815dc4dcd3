import { describe, expect, it } from 'vitest';
import { buildAirportFollow, buildAtis, buildMetar, evaluateSeries, observeAirport } from '../follows.fixture.js';
import type { AirportObservation } from '../observation/observation.js';

const firstReports = { atis: buildAtis('11:55'), metar: buildMetar('11:55', 'VFR') };

function evaluateChange(change: Partial<AirportObservation>, { notifyEachLetter = false, time = '12:30' } = {}) {
  return evaluateSeries(buildAirportFollow({ notifyEachLetter }), {
    '12:00': observeAirport(firstReports),
    [time]: observeAirport(change),
    [`${time}:30`]: observeAirport(change),
  });
}

describe('an airport follow', () => {
  it('notifies a change of runway once', () => {
    const { notifications } = evaluateChange({ atis: buildAtis('12:25', { arrivalRunways: ['36R', '06'] }) });

    expect(notifications).toMatchObject([
      { title: 'EHAM changed runways', body: 'Landing 06, 36R. Departing 24.', link: 'rampside://airport/EHAM' },
    ]);
  });

  it('notifies a change of flight category once', () => {
    expect(evaluateChange({ metar: buildMetar('12:25', 'IFR') }).titles).toEqual(['EHAM is now IFR']);
  });

  it.each([
    [false, []],
    [true, ['New ATIS at EHAM']],
  ])('with notifyEachLetter %s reports a new letter as %j', (notifyEachLetter, titles) => {
    expect(evaluateChange({ atis: buildAtis('12:25', { letter: 'R' }) }, { notifyEachLetter }).titles).toEqual(titles);
  });

  it('puts a new runway, category and letter in one message', () => {
    const change = {
      atis: buildAtis('12:25', { letter: 'R', departureRunways: ['09'] }),
      metar: buildMetar('12:25', 'MVFR'),
    };

    const { notifications } = evaluateChange(change, { notifyEachLetter: true });

    expect(notifications.map(({ body }) => body)).toEqual([
      'Landing 18R. Departing 09. Flight category changed from VFR to MVFR. Information R is current.',
    ]);
  });

  it.each<[string, Partial<AirportObservation>]>([
    ['missing reports', {}],
    ['an unknown category', { metar: buildMetar('12:25', null) }],
    ['an ATIS that names no runway', { atis: buildAtis('12:25', { arrivalRunways: [], departureRunways: [] }) }],
    ['an earlier ATIS from another feed', { atis: buildAtis('11:25', { arrivalRunways: ['06'] }) }],
    ['an earlier METAR', { metar: buildMetar('11:25', 'IFR') }],
  ])('is silent about %s', (_name, change) => {
    expect(evaluateChange(change).titles).toEqual([]);
  });

  it('does not announce old reports as current', () => {
    const change = { atis: buildAtis('12:25', { arrivalRunways: ['06'] }), metar: buildMetar('12:55', 'IFR') };

    expect(evaluateChange(change, { time: '14:26' }).titles).toEqual([]);
  });

  it('notifies a change in a separate departure ATIS', () => {
    const atis = buildAtis('11:55', { type: 'arrival', departureRunways: [] });
    const buildDepartureAtis = (time: string, runway: string) =>
      buildAtis(time, { type: 'departure', arrivalRunways: [], departureRunways: [runway] });

    const { notifications } = evaluateSeries(buildAirportFollow(), {
      '12:00': observeAirport({ atis, departureAtis: buildDepartureAtis('11:55', '24') }),
      '12:30': observeAirport({ atis, departureAtis: buildDepartureAtis('12:25', '36L') }),
    });

    expect(notifications).toMatchObject([{ body: 'Landing 18R. Departing 36L.' }]);
  });

  it('notifies one change of landing runway that both split reports name in turn', () => {
    const buildReport = (type: 'arrival' | 'departure', time: string, runway: string) =>
      buildAtis(time, { type, arrivalRunways: [runway] });
    const departureAtis = buildReport('departure', '11:55', '18R');
    const atis = buildReport('arrival', '12:25', '06');

    const { notifications } = evaluateSeries(buildAirportFollow(), {
      '12:00': observeAirport({ atis: buildReport('arrival', '11:55', '18R'), departureAtis }),
      '12:26': observeAirport({ atis, departureAtis }),
      '12:30': observeAirport({ atis, departureAtis: buildReport('departure', '12:28', '06') }),
    });

    expect(notifications.map(({ body }) => body)).toEqual(['Landing 06. Departing 24.']);
  });
});
