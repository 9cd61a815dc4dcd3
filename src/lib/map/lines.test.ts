import { buildGreatCircleLine, buildTrailLines } from './lines';

const buildPoint = (lon: number, isAfterGap = false) => ({ lat: 52, lon, isAfterGap });

describe('buildTrailLines', () => {
  it('dashes only the segment across a gap', () => {
    const lines = buildTrailLines([buildPoint(1), buildPoint(2), buildPoint(3), buildPoint(4, true), buildPoint(5)]);
    expect(lines.map(({ style, points }) => [style, points.map(({ lon }) => lon)])).toEqual([
      ['track', [1, 2, 3]],
      ['gap', [3, 4]],
      ['track', [4, 5]],
    ]);
  });

  it('draws nothing for a single point', () => {
    expect(buildTrailLines([buildPoint(1)])).toEqual([]);
  });
});

describe('buildGreatCircleLine', () => {
  it('bends towards the pole', () => {
    // The vertex between two points at 45°N and 90° apart is at atan(√2) = 54.7°N.
    const { points } = buildGreatCircleLine('route', 'guide', { lat: 45, lon: -90 }, { lat: 45, lon: 0 });
    expect(Math.max(...points.map(({ lat }) => lat))).toBeCloseTo(54.7, 0);
  });
});
