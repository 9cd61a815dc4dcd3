import { buildLeg, buildLegInFlight, buildTrackPoint } from '../../../test/builders/history';
import { buildAltitudeProfile } from './altitudeProfile';

const TRACK = [
  buildTrackPoint('10:00'),
  buildTrackPoint('10:10', { altFt: 20_500 }),
  buildTrackPoint('10:40', { isAfterGap: true }),
];

describe('buildAltitudeProfile', () => {
  it('separates received segments from gaps', () => {
    expect(buildAltitudeProfile(buildLeg('10:00', '10:40', { track: TRACK }))).toMatchObject({
      receivedPath: 'M0 100L25 50M100 100',
      gapPath: 'M0 100M25 50L100 100',
    });
  });

  it('ends short of the right edge until the leg has a landing', () => {
    const leg = buildLegInFlight('10:00', '10:10', { track: TRACK.slice(0, 2) });
    expect(buildAltitudeProfile(leg)?.receivedPath).toBe('M0 100L80 50');
  });

  it('returns null for a single position', () => {
    expect(buildAltitudeProfile(buildLegInFlight('10:00', '10:00', { track: TRACK.slice(0, 1) }))).toBeNull();
  });
});
