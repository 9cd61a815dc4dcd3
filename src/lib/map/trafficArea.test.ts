import { getTrafficArea } from './trafficArea';

const SIZE = { width: 600, height: 800 };

function getAreaAt(lat: number, lon: number, zoom: number, radiusSettingNm: number) {
  return getTrafficArea({ lat, lon }, { center: { lat, lon }, zoom, ...SIZE }, radiusSettingNm);
}

describe('getTrafficArea', () => {
  it('rounds the centre to a quarter of a degree', () => {
    expect(getAreaAt(52.3086, 4.8939, 8, 100)).toMatchObject({ lat: 52.25, lon: 5 });
  });

  it('widens the radius setting by the largest rounding error', () => {
    expect(getAreaAt(52.3, 4.7, 4, 100).nm).toBe(111);
  });

  it('requests only what a zoomed-in viewport shows', () => {
    // 500 points to a corner at 0.082 NM a point is 41 NM, which rounds up to 50.
    expect(getAreaAt(0, 0, 10, 250).nm).toBe(61);
  });

  it('covers the far corner from a camera that is off centre', () => {
    // 41 NM to a corner and 15 NM to the viewport's centre round up to 75.
    const viewport = { center: { lat: 0, lon: 0 }, zoom: 10, ...SIZE };
    expect(getTrafficArea({ lat: 0, lon: 0.25 }, viewport, 250)).toEqual({ lat: 0, lon: 0.25, nm: 86 });
  });

  it('never requests more than 250 NM', () => {
    expect(getAreaAt(0, 0, 2, 250).nm).toBe(250);
  });

  it('wraps a centre that rounds to the antimeridian', () => {
    expect(getAreaAt(-17, 179.95, 8, 100).lon).toBe(-180);
  });

  it('stays in range at the pole', () => {
    expect(getAreaAt(89.99, 0, 8, 100)).toEqual({ lat: 90, lon: 0, nm: 36 });
  });
});
