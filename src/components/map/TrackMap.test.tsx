import type { MapSurfaceProps } from '@/services/map/mapSurface';

import { renderScreen } from '../../../test/renderScreen';
import { TrackMap } from './TrackMap';

describe('TrackMap', () => {
  it('centres the surface on the middle of the track', async () => {
    const MapSurface = jest.fn((_props: MapSurfaceProps) => null);
    const track = [10, 11, 14].map((lon) => ({ lat: 0, lon, isAfterGap: false }));
    await renderScreen(<TrackMap track={track} />, { services: { MapSurface } });
    expect(MapSurface.mock.lastCall![0].camera.center.lon).toBeCloseTo(12);
  });
});
