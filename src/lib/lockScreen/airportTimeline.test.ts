import {
  buildAirport,
  buildAtis,
  buildAtisWind,
  buildMetar,
  buildWeather,
  getIsoTime,
  NOW_MS,
  UNITS,
} from '../../../test/builders/weather';
import { buildAirportTimeline } from './airportTimeline';

const SETTINGS = { ...UNITS, autoMag: true, magOverride: {} };

function buildTimeline(weather) {
  return buildAirportTimeline(buildAirport(), weather && buildWeather(weather), SETTINGS, NOW_MS);
}

it('has the letters, wind, category and report time', () => {
  const [{ card }] = buildTimeline({ atis: buildAtis(), departureAtis: buildAtis({ type: 'departure', letter: 'G' }) });

  expect(card).toMatchObject({
    letters: 'R / G',
    windLabel: '270°T 12 kt',
    category: 'VFR',
    reportLabel: 'VFR · 12:55Z',
  });
});

it('schedules the ATIS as old after 60 minutes and the METAR after 90', () => {
  const timeline = buildTimeline({ atis: buildAtis() });

  expect(
    timeline.map(({ startsAtMs, card }) => [new Date(startsAtMs).toISOString(), card.letters, card.reportLabel]),
  ).toEqual([
    ['2027-01-12T13:07:00.000Z', 'R', 'VFR · 12:55Z'],
    ['2027-01-12T13:55:00.001Z', 'R old', 'VFR · 12:55Z'],
    ['2027-01-12T14:25:00.001Z', 'R old', 'Old · 12:55Z'],
  ]);
});

it('drops the category and conditions of an old METAR', () => {
  const timeline = buildTimeline({ metar: buildMetar({ observedAt: getIsoTime('10:55') }) });

  expect(timeline).toMatchObject([{ card: { category: 'none', conditionsLabel: '', isWindOld: true } }]);
});

it('gives an ATIS wind the time of that ATIS', () => {
  const atis = buildAtis({ issuedAt: getIsoTime('13:00'), wind: buildAtisWind({ reference: 'true' }) });

  const [{ card }] = buildTimeline({ atis, metar: buildMetar({ observedAt: getIsoTime('10:55') }) });

  expect(card).toMatchObject({ windLabel: '180°T 20 kt', reportLabel: 'ATIS · 13:00Z' });
});

it('says what is missing at an airport without reports', () => {
  const [{ card }] = buildTimeline({ metar: null });

  expect(card).toMatchObject({ atisLabel: 'No digital ATIS', windLabel: 'No wind report', reportLabel: 'No METAR' });
});

it.each([
  ['before the first response', null],
  ['without reports', { metar: null }],
  ['without a category or a letter', { metar: buildMetar({ category: null }), atis: buildAtis({ letter: null }) }],
])('has no null value %s', (_, weather) => {
  expect(JSON.stringify(buildTimeline(weather))).not.toContain('null');
});
