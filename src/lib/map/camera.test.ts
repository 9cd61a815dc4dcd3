import { fitCamera, getScreenOffset, getViewport, isInViewport, WORLD_CAMERA } from './camera';

const SIZE = { width: 400, height: 800 };

describe('getScreenOffset', () => {
  it('puts 90°E a quarter of the world to the right', () => {
    expect(getScreenOffset(WORLD_CAMERA, { lat: 0, lon: 90 })).toEqual({ x: 256, y: 0 });
  });

  it('takes the shorter way across the antimeridian', () => {
    const camera = { center: { lat: 0, lon: 135 }, zoom: 2 };
    expect(getScreenOffset(camera, { lat: 0, lon: -135 }).x).toBe(256);
  });

  it('puts the pole on the edge of the world', () => {
    expect(getScreenOffset(WORLD_CAMERA, { lat: 90, lon: 0 }).y).toBeCloseTo(-512, 1);
  });
});

describe('getViewport', () => {
  it('centres the view left of the camera when a panel covers the left edge', () => {
    const viewport = getViewport(WORLD_CAMERA, SIZE, { top: 0, right: 0, bottom: 0, left: 256 });
    expect(viewport.center.lon).toBeCloseTo(-45);
  });
});

describe('isInViewport', () => {
  const viewport = { ...WORLD_CAMERA, ...SIZE };

  it('excludes a position 56 points beyond the edge', () => {
    expect(isInViewport(viewport, { lat: 0, lon: 90 }, 55)).toBe(false);
  });

  it('includes a position inside the margin', () => {
    expect(isInViewport(viewport, { lat: 0, lon: 90 }, 57)).toBe(true);
  });
});

describe('fitCamera', () => {
  const buildEquatorPoints = (...longitudes: number[]) => longitudes.map((lon) => ({ lat: 0, lon }));

  it('zooms until a sixteenth of the world fills 512 points', () => {
    expect(fitCamera(buildEquatorPoints(0, 22.5), { width: 512, height: 512 }).zoom).toBeCloseTo(5);
  });

  it('centres a Pacific crossing on the Pacific', () => {
    expect(fitCamera(buildEquatorPoints(160, -170), SIZE).center.lon).toBeCloseTo(175);
  });

  it('stops zooming in on a single point', () => {
    expect(fitCamera(buildEquatorPoints(4), SIZE).zoom).toBe(12);
  });
});
