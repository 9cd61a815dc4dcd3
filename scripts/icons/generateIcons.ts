import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, writeFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'assets/icons';

const BACKGROUND = `
  <defs><linearGradient id="sky" x1="0" y1="0" x2="0.5" y2="1">
    <stop offset="0" stop-color="#7460F5"/><stop offset="1" stop-color="#231A6B"/>
  </linearGradient></defs>`;

/** A runway across a wind dial, with the wind arrow on the dial's rim. Drawn around the origin, 760 units wide. */
function drawSymbol(arrowColor: string): string {
  const centrelineDashes = [-190, -88, 14, 116].map((y) => `<rect x="-9" y="${y}" width="18" height="74" rx="9"/>`);
  const thresholdBars = [-46, -9, 28].flatMap((x) =>
    [-306, 236].map((y) => `<rect x="${x}" y="${y}" width="18" height="70" rx="6"/>`),
  );
  return `
    <mask id="markings"><rect x="-512" y="-512" width="1024" height="1024" fill="#fff"/>
      <g fill="#000">${[...centrelineDashes, ...thresholdBars].join('')}</g></mask>
    <mask id="gaps"><rect x="-512" y="-512" width="1024" height="1024" fill="#fff"/>
      <rect x="-112" y="-400" width="224" height="800" fill="#000"/><rect x="-400" y="-108" width="400" height="216" fill="#000"/></mask>
    <g transform="rotate(40)">
      <circle r="280" fill="none" stroke="#fff" stroke-opacity="0.55" stroke-width="30" mask="url(#gaps)"/>
      <rect x="-80" y="-340" width="160" height="680" rx="30" fill="#fff" mask="url(#markings)"/>
      <path d="M-156 0 L-338 -72 L-296 0 L-338 72 Z" fill="${arrowColor}" stroke="${arrowColor}" stroke-width="18" stroke-linejoin="round"/>
    </g>`;
}

function drawBackground(cornerRadius: number): string {
  return `${BACKGROUND}<rect x="-512" y="-512" width="1024" height="1024" rx="${cornerRadius}" fill="url(#sky)"/>`;
}

function writeIcon(name: string, sizePx: number, content: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${content}</svg>`;
  writeFileSync(
    `${OUTPUT_DIRECTORY}/${name}.png`,
    new Resvg(svg, { fitTo: { mode: 'width', value: sizePx } }).render().asPng(),
  );
}

const colorSymbol = drawSymbol('#FFD02B');
const whiteSymbol = drawSymbol('#fff');

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeIcon('icon', 1024, drawBackground(0) + colorSymbol);
writeIcon('mark', 384, drawBackground(232) + colorSymbol);
// Android masks an adaptive icon to the central 61% of its layers.
writeIcon('adaptive-background', 432, drawBackground(0));
writeIcon('adaptive-foreground', 432, `<g transform="scale(0.7)">${colorSymbol}</g>`);
writeIcon('adaptive-monochrome', 432, `<g transform="scale(0.7)">${whiteSymbol}</g>`);
writeIcon('notification', 96, `<g transform="scale(1.35)">${whiteSymbol}</g>`);
