import * as views from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { PALETTES } from '@/theme/colors';
import { evaluateLayout } from '../../dev/lockScreen/evaluateLayout';
import { buildAirportCard, OLD_AIRPORT_CARD } from '../../test/builders/cards';
import { renderLayout } from '../../test/renderLayout';
import { IosAirportLayout } from './IosAirportLayout';
import { WIDGET_THEME } from './widgetProps';

const layout = evaluateLayout(IosAirportLayout, { ...views, ...modifiers });
const FAMILIES = ['accessoryRectangular', 'accessoryCircular', 'accessoryInline', 'systemSmall', 'systemMedium'];

function renderWidget({ cards = [buildAirportCard()], palette = 'system', airport = null, ...environment } = {}) {
  const props = { theme: WIDGET_THEME, palette, cards };
  return renderLayout(layout(props, { widgetFamily: 'systemSmall', configuration: { airport }, ...environment }));
}

it.each([
  ['accessoryRectangular', 'EHAM|R|270°T 12 kt|VFR · 12:55Z'],
  ['accessoryCircular', 'EHAM|R|VFR'],
  ['accessoryInline', 'EHAM R · 270°T 12 kt'],
  ['systemSmall', 'EHAM|R|Amsterdam Schiphol|ATIS 12:55Z|270°T 12 kt|VFR · 12:55Z'],
  ['systemMedium', 'EHAM|R|Amsterdam Schiphol|ATIS 12:55Z|270°T 12 kt|VFR · 12:55Z|10 km · 9°'],
])('shows the airport as %s', async (widgetFamily, expectedTexts) => {
  expect((await renderWidget({ widgetFamily })).texts.join('|')).toBe(expectedTexts);
});

describe.each(FAMILIES)('%s', (widgetFamily) => {
  it('says in words that a report is old', async () => {
    expect((await renderWidget({ widgetFamily, cards: [OLD_AIRPORT_CARD] })).texts.join(' ')).toMatch(/R old.* Old/);
  });

  it('opens the airport', async () => {
    expect((await renderWidget({ widgetFamily })).modifiers).toContainEqual(
      modifiers.widgetURL('rampside://airport/EHAM'),
    );
  });

  it('opens the search when nothing is pinned', async () => {
    const widget = await renderWidget({ widgetFamily, cards: [] });

    expect(widget.modifiers).toContainEqual(modifiers.widgetURL('rampside://search'));
  });
});

it.each([
  ['the chosen airport', 'KJFK', 'KJFK'],
  ['the first pin without a choice', 'Automatic', 'EHAM'],
  ['no other airport in place of an unpinned one', 'EGLL', 'EGLL not pinned'],
])('shows %s', async (_, airport, expectedTitle) => {
  const cards = [buildAirportCard(), buildAirportCard({ icao: 'KJFK' })];

  expect((await renderWidget({ cards, airport })).texts[0]).toBe(expectedTitle);
});

it.each([
  ['dim', 'light', 'dim'],
  ['bright', 'dark', 'bright'],
  ['system', 'dark', 'dim'],
])('with the %s theme on a %s phone has the %s background', async (palette, colorScheme, expectedPalette) => {
  const widget = await renderWidget({ palette, colorScheme });

  expect(widget.modifiers).toContainEqual(modifiers.containerBackground(PALETTES[expectedPalette].card, 'widget'));
});

it.each([
  ['accessoryRectangular', 'vibrant'],
  ['systemSmall', 'accented'],
])('keeps its text light as a monochrome %s in the bright theme', async (widgetFamily, widgetRenderingMode) => {
  const widget = await renderWidget({ palette: 'bright', widgetFamily, widgetRenderingMode });

  const report = widget.views.find(({ text }) => text === 'VFR · 12:55Z');
  expect(report.modifiers).toContainEqual(modifiers.foregroundStyle(PALETTES.dim.foreground));
});
