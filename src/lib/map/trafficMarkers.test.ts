import { sumBy } from 'es-toolkit';

import { buildAircraftPosition, buildTraffic } from '../../../test/builders/traffic';
import { buildTrafficMarkers, updateFollowed, type TrafficMarkersInput } from './trafficMarkers';

const CENTER = { lat: 52.3, lon: 4.7 };
const buildViewport = (zoom: number, center = CENTER) => ({ center, zoom, width: 1200, height: 1200 });
const getIsoTimeSecondsAgo = (seconds: number) => new Date(Date.now() - seconds * 1000).toISOString();

function buildMarkers(input: Partial<TrafficMarkersInput>) {
  return buildTrafficMarkers({
    traffic: [],
    followed: [],
    selectedIcao24: null,
    viewport: buildViewport(8),
    otherMarkerCount: 0,
    nowMs: Date.now(),
    ...input,
  });
}

describe('buildTrafficMarkers', () => {
  it.each([700, 7_000])('stays within 200 markers for %i aircraft and 30 labels', (count) => {
    const { aircraft, clusters } = buildMarkers({ traffic: buildTraffic(count, CENTER, 3), otherMarkerCount: 30 });
    expect(aircraft.length + clusters.length).toBeLessThanOrEqual(170);
  });

  it('counts every aircraft once when it clusters', () => {
    const { aircraft, clusters } = buildMarkers({ traffic: buildTraffic(7_000, CENTER, 3) });
    expect(aircraft.length + sumBy(clusters, (cluster) => cluster.aircraftCount)).toBe(7_000);
  });

  it('clusters neighbours when zoomed out', () => {
    const markers = buildMarkers({ traffic: buildTraffic(9, CENTER, 0.2), viewport: buildViewport(5) });
    expect(markers).toMatchObject({ aircraft: [], clusters: [{ id: '000000', aircraftCount: 9 }] });
  });

  it('shows the same neighbours singly when zoomed in', () => {
    expect(buildMarkers({ traffic: buildTraffic(9, CENTER, 0.2) }).aircraft).toHaveLength(9);
  });

  it.each([
    [8, 0],
    [10, 1],
  ])('at zoom %i shows %i aircraft on the ground', (zoom, markerCount) => {
    const traffic = [buildAircraftPosition({ onGround: true, altFt: null })];
    expect(buildMarkers({ traffic, viewport: buildViewport(zoom) }).aircraft).toHaveLength(markerCount);
  });

  it('culls an aircraft outside the viewport', () => {
    expect(buildMarkers({ traffic: [buildAircraftPosition({ lon: 20 })] }).aircraft).toEqual([]);
  });

  it('shows an aircraft on the other side of the antimeridian', () => {
    const traffic = [buildAircraftPosition({ lat: -17, lon: -179.8 })];
    expect(buildMarkers({ traffic, viewport: buildViewport(8, { lat: -17, lon: 179.8 }) }).aircraft).toHaveLength(1);
  });

  it('drops an aircraft after 300 s', () => {
    expect(buildMarkers({ traffic: [buildAircraftPosition({ seenAt: getIsoTimeSecondsAgo(301) })] }).aircraft).toEqual(
      [],
    );
  });

  it('keeps a followed aircraft after 300 s as a hollow symbol', () => {
    const followed = [buildAircraftPosition({ seenAt: getIsoTimeSecondsAgo(3_600) })];
    expect(buildMarkers({ followed }).aircraft).toMatchObject([{ symbol: 'expired' }]);
  });

  it('draws a followed aircraft once', () => {
    const aircraft = buildAircraftPosition();
    expect(buildMarkers({ traffic: [aircraft], followed: [aircraft] }).aircraft).toHaveLength(1);
  });

  it('leaves out the selected aircraft', () => {
    expect(buildMarkers({ traffic: [buildAircraftPosition()], selectedIcao24: '484a12' }).aircraft).toEqual([]);
  });
});

describe('updateFollowed', () => {
  const older = buildAircraftPosition({ seenAt: getIsoTimeSecondsAgo(90) });
  const newer = buildAircraftPosition({ seenAt: getIsoTimeSecondsAgo(5) });

  it('takes a newer position from the traffic', () => {
    expect(updateFollowed([older], [newer])).toEqual([newer]);
  });

  it('ignores an older position in the traffic', () => {
    expect(updateFollowed([newer], [older])).toEqual([newer]);
  });
});
