import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { AIRCRAFT_OUTLINE_PATH, AIRCRAFT_OUTLINE_SIZE } from '@/lib/map/aircraftOutline';
import { MARKER_IMAGE_SIZE_PT, type AircraftSymbol } from '@/lib/map/markers';
import { MAP_COLORS } from '@/theme/mapColors';
import { PALETTES, type PaletteName } from '@/theme/colors';

const OUTPUT_DIRECTORY = 'assets/map';
const PALETTE_NAMES: PaletteName[] = ['dim', 'bright'];
const DENSITY_SUFFIXES = new Map([
  [1, ''],
  [2, '@2x'],
  [3, '@3x'],
]);
const CENTER_PT = MARKER_IMAGE_SIZE_PT / 2;

function drawAircraft(sizePt: number, fill: string, stroke: string, paintOrder: 'stroke' | 'fill'): string {
  const originPt = CENTER_PT - sizePt / 2;
  const strokeWidth = paintOrder === 'stroke' ? 2 : 1.2;
  return `<path d="${AIRCRAFT_OUTLINE_PATH}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"
    stroke-linejoin="round" paint-order="${paintOrder}"
    transform="translate(${originPt} ${originPt}) scale(${sizePt / AIRCRAFT_OUTLINE_SIZE})"/>`;
}

function drawHalo(color: string): string {
  return `<circle cx="${CENTER_PT}" cy="${CENTER_PT}" r="${CENTER_PT - 1}" fill="${color}" fill-opacity="0.22"
    stroke="${color}" stroke-opacity="0.6"/>`;
}

function drawSymbols(paletteName: PaletteName): Record<AircraftSymbol, string> {
  const { accent, foreground, warning } = PALETTES[paletteName];
  const { altitude, land } = MAP_COLORS[paletteName];
  const drawSolid = (sizePt: number, color: string): string => drawAircraft(sizePt, color, land, 'stroke');
  const drawHollow = (sizePt: number): string => drawAircraft(sizePt, land, warning, 'fill');
  return {
    ground: drawSolid(15, altitude.ground),
    low: drawSolid(22, altitude.low),
    medium: drawSolid(22, altitude.medium),
    high: drawSolid(22, altitude.high),
    veryHigh: drawSolid(22, altitude.veryHigh),
    stale: drawSolid(22, warning),
    expired: drawHollow(26),
    selected: drawHalo(accent) + drawSolid(30, foreground),
    selectedStale: drawHalo(warning) + drawSolid(30, warning),
    selectedExpired: drawHalo(warning) + drawHollow(30),
  };
}

for (const paletteName of PALETTE_NAMES) {
  const directory = join(OUTPUT_DIRECTORY, paletteName);
  mkdirSync(directory, { recursive: true });
  for (const [symbol, content] of Object.entries(drawSymbols(paletteName))) {
    const size = MARKER_IMAGE_SIZE_PT;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">${content}</svg>`;
    for (const [density, suffix] of DENSITY_SUFFIXES) {
      const image = new Resvg(svg, { fitTo: { mode: 'zoom', value: density }, font: { loadSystemFonts: false } });
      writeFileSync(join(directory, `${symbol}${suffix}.png`), image.render().asPng());
    }
  }
}
