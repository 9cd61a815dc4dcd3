import { getTrafficArea } from './trafficArea';

const buildViewport = (lat: number, lon: number, zoom: number) => ({
  center: { lat, lon },
  zoom,
  width: 600,
  height: 800,
});

describe('getTrafficArea', () => {
  it('rounds the centre to a quarter of a degree', () => {
    expect(getTrafficArea(buildViewport(52.3086, 4.8939, 8), 100)).toMatchObject({ lat: 52.25, lon: 5 });
  });

  it('widens the radius setting by the largest rounding error', () => {
    expect(getTrafficArea(buildViewport(52.3, 4.7, 4), 100).nm).toBe(111);
  });

  it('requests only what a zoomed-in viewport shows', () => {
    // 500 points to a corner at 0.082 NM a point is 41 NM, which rounds up to 50.
    expect(getTrafficArea(buildViewport(0, 0, 10), 250).nm).toBe(61);
  });

  it('never requests more than 250 NM', () => {
    expect(getTrafficArea(buildViewport(0, 0, 2), 250).nm).toBe(250);
  });

  it('wraps a centre that rounds to the antimeridian', () => {
    expect(getTrafficArea(buildViewport(-17, 179.95, 8), 100).lon).toBe(-180);
  });

  it('stays in range at the pole', () => {
    expect(getTrafficArea(buildViewport(89.99, 0, 8), 100)).toEqual({ lat: 90, lon: 0, nm: 36 });
  });
});
