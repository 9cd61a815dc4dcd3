import { screen } from '@testing-library/react-native';
import { createEmptyDay } from '@/lib/history/legDay';
import type { Leg } from '@/services/api/generated';
import type { MapSurfaceProps } from '@/services/map/mapSurface';
import { writeLegDay } from '@/services/storage/legDayStorage';
import { buildLeg, buildTruncatedLeg, HISTORY_NOW_MS } from '../../test/builders/history';
import { renderScreen } from '../../test/renderScreen';
import { LegTrackScreen } from './LegTrackScreen';

async function renderTrack(leg: Leg, legId = leg.id) {
  await writeLegDay(leg.icao24, { ...createEmptyDay(leg.date), legs: [leg] });
  const MapSurface = jest.fn((_props: MapSurfaceProps) => null);
  const route = { key: 'LegTrack', name: 'LegTrack', params: { icao24: leg.icao24, date: leg.date, legId } } as const;
  await renderScreen(<LegTrackScreen route={route} />, { services: { MapSurface } });
  await screen.findByRole('button', { name: 'Back' });
  return MapSurface.mock.lastCall?.[0];
}

beforeEach(() => jest.useFakeTimers({ now: HISTORY_NOW_MS }));
afterEach(() => jest.useRealTimers());

describe('LegTrackScreen', () => {
  it('draws the stored track between its airports, offline', async () => {
    const surface = await renderTrack(buildLeg());
    expect(surface).toMatchObject({ lines: [{ style: 'track' }], labels: [{ title: 'EGLL' }, { title: 'EHAM' }] });
  });

  it('labels the start of a track without an origin', async () => {
    const surface = await renderTrack(buildTruncatedLeg('10:20', '10:45'));
    expect(surface?.labels?.[0]).toMatchObject({ title: 'First seen', lat: 51.47, lon: -0.46 });
  });

  it('marks an estimated takeoff among the phase times', async () => {
    await renderTrack(buildLeg('10:00', '10:45', { isOffAtEstimated: true }));
    expect(screen.getByText('about 10:00Z')).toBeOnTheScreen();
  });

  it('says when the leg is not stored', async () => {
    await renderTrack(buildLeg(), 'deleted');
    expect(screen.getByText('This flight isn’t in History')).toBeOnTheScreen();
  });
});
