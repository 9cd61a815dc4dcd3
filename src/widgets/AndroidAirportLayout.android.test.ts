import * as views from '@expo/ui/jetpack-compose';
import * as modifiers from '@expo/ui/jetpack-compose/modifiers';
import { PALETTES } from '@/theme/colors';
import { evaluateLayout } from '../../dev/lockScreen/evaluateLayout';
import { buildAirportCard, OLD_AIRPORT_CARD } from '../../test/builders/cards';
import { renderLayout } from '../../test/renderLayout';
import { AndroidAirportLayout } from './AndroidAirportLayout';
import { WIDGET_THEME } from './widgetProps';

const layout = evaluateLayout(AndroidAirportLayout, { ...views, ...modifiers });
const TIMELINE = [
  { startsAtMs: 1000, card: buildAirportCard() },
  { startsAtMs: 2000, card: OLD_AIRPORT_CARD },
];

function renderWidget({ timelines = [TIMELINE], palette = 'system', nowMs = 1000, width = 320, height = 130 } = {}) {
  const environment = { date: new Date(nowMs), colorScheme: 'light', widgetSize: { width, height } };
  return renderLayout(layout({ theme: WIDGET_THEME, palette, timelines }, environment));
}

it.each([320, 150])('shows the letter, wind, category and report time at a width of %i dp', async (width) => {
  expect((await renderWidget({ width })).texts).toEqual(['EHAM', 'R', '270°T 12 kt', 'VFR · 12:55Z']);
});

it('marks a report as old when it is redrawn after that time', async () => {
  expect((await renderWidget({ nowMs: 2000 })).texts).toEqual(['EHAM', 'R old', '270°T 12 kt', 'Old · 12:55Z']);
});

it('links as many of the first pins as fit', async () => {
  const timelines = ['EHAM', 'KJFK', 'EGLL'].map((icao) => [{ startsAtMs: 0, card: buildAirportCard({ icao }) }]);

  const widget = await renderWidget({ timelines });

  expect(widget.modifiers.flatMap(({ url }) => url ?? [])).toEqual([
    'rampside://airport/EHAM',
    'rampside://airport/KJFK',
  ]);
});

it('asks for a pin when there is none', async () => {
  expect((await renderWidget({ timelines: [] })).texts).toEqual(['Pin an airport']);
});

it('uses the dim palette on a light phone when the theme is Dim', async () => {
  expect((await renderWidget({ palette: 'dim' })).modifiers).toContainEqual(modifiers.background(PALETTES.dim.card));
});
