import { describe, expect, it } from 'vitest';
import { getBearingDeg, getDestinationPoint, getDistanceNm, getTrackOffset } from './geo.js';

const NM_PER_DEG = 60.04;
const ORIGIN = { lat: 0, lon: 0 };

describe('geo', () => {
  it('measures the short way across the antimeridian', () => {
    expect(getDistanceNm({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(NM_PER_DEG, 1);
  });

  it('gives a westward bearing as 270 degrees', () => {
    expect(getBearingDeg(ORIGIN, { lat: 0, lon: -1 })).toBeCloseTo(270);
  });

  it('wraps the longitude of a destination beyond the antimeridian', () => {
    expect(getDestinationPoint({ lat: 0, lon: 179.5 }, 90, NM_PER_DEG).lon).toBeCloseTo(-179.5);
  });

  it('reports a point right of the track with a positive cross-track distance', () => {
    expect(getTrackOffset(ORIGIN, 90, { lat: -0.1, lon: 0.5 }).crossTrackNm).toBeCloseTo(6, 1);
  });

  it('reports a point behind the origin with a negative along-track distance', () => {
    expect(getTrackOffset(ORIGIN, 90, { lat: 0.1, lon: -0.5 }).alongTrackNm).toBeCloseTo(-30, 1);
  });
});
