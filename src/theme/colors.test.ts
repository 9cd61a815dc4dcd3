import { getTint, PALETTES } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const STATUS_COLORS = ['secondary', 'accent', 'good', 'info', 'urgent', 'severe', 'warning'];

function parseChannels(color) {
  return color.match(/[0-9a-f]{2}/gi).map((pair) => parseInt(pair, 16) / 255);
}

function blendColors(overlay, surface) {
  const [red, green, blue, alpha] = parseChannels(overlay);
  return parseChannels(surface).map((channel, index) => [red, green, blue][index] * alpha + channel * (1 - alpha));
}

/** WCAG 2 relative luminance. */
function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor, surfaceChannels) {
  const luminances = [getLuminance(parseChannels(textColor)), getLuminance(surfaceChannels)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('measures black on white as 21:1', () => {
  expect(getContrast('#000000', parseChannels('#FFFFFF'))).toBeCloseTo(21);
});

describe.each(Object.entries(PALETTES))('the %s palette', (_, colors) => {
  describe.each(['background', 'card', 'muted'])('on %s', (surface) => {
    it.each(['foreground', ...STATUS_COLORS])('has readable %s text', (name) => {
      expect(getContrast(colors[name], parseChannels(colors[surface]))).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });

  describe.each(['background', 'card'])('on %s', (surface) => {
    it.each(STATUS_COLORS)('has a readable %s pill', (name) => {
      expect(getContrast(colors[name], blendColors(getTint(colors[name]), colors[surface]))).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    });
  });

  it.each([
    ['onAccent', 'accent'],
    ['onGate', 'gate'],
    ['foreground', 'raised'],
  ])('has readable %s text on %s', (name, surface) => {
    expect(getContrast(colors[name], parseChannels(colors[surface]))).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
