import { useNavigation } from '@react-navigation/native';
import { unionBy } from 'es-toolkit';
import { useCallback, useMemo, type ReactElement } from 'react';

import { AircraftPanel } from '@/components/map/AircraftPanel';
import { AircraftSearch } from '@/components/map/AircraftSearch';
import { AircraftSheet } from '@/components/map/AircraftSheet';
import { AirportWeatherPoller } from '@/components/map/AirportWeatherPoller';
import { LiveMap } from '@/components/map/LiveMap';
import { MapFooter } from '@/components/map/MapFooter';
import { MapLayout } from '@/components/map/MapLayout';
import { TrafficNotice } from '@/components/map/TrafficNotice';
import { Screen } from '@/components/ui/Screen';
import { useAirportLabels } from '@/hooks/map/useAirportLabels';
import { useAutoCenter } from '@/hooks/map/useAutoCenter';
import { useBackToClose } from '@/hooks/map/useBackToClose';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { useMapLayout } from '@/hooks/map/useMapLayout';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { useSelectedAircraft } from '@/hooks/map/useSelectedAircraft';
import { useUserPosition } from '@/hooks/map/useUserPosition';
import { useViewportTraffic } from '@/hooks/map/useViewportTraffic';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { usePinnedAirports } from '@/hooks/usePinnedAirports';
import { getViewport } from '@/lib/map/camera';
import { getInitialCamera, parseMapTarget } from '@/lib/map/mapTarget';
import type { ScreenProps } from '@/navigation/routes';

export function MapScreen({ route }: ScreenProps<'Map'>): ReactElement {
  const navigation = useNavigation();
  const isVisible = useIsScreenVisible();
  const pinnedAirports = usePinnedAirports();
  const linkTarget = useMemo(() => parseMapTarget(route.params), [route.params]);

  const camera = useMapCamera(() => getInitialCamera(linkTarget, pinnedAirports));
  const user = useUserPosition(camera, linkTarget === null);
  const { selection, select, clearSelection } = useMapSelection(linkTarget);
  const layout = useMapLayout(selection !== null);
  const viewport = useMemo(
    () => getViewport(camera.currentCamera, layout.size, layout.padding),
    [camera.currentCamera, layout.size, layout.padding],
  );

  const { traffic, followed, knownAircraft, areaOutline } = useViewportTraffic(
    camera.currentCamera.center,
    viewport,
    isVisible,
  );
  const selected = useSelectedAircraft(selection, knownAircraft, isVisible);
  const airports = useMemo(
    () =>
      linkTarget?.kind === 'airport'
        ? unionBy([linkTarget.airport], pinnedAirports, ({ icao }) => icao)
        : pinnedAirports,
    [pinnedAirports, linkTarget],
  );
  const airportLabels = useAirportLabels(airports);
  const openAirport = useCallback((icao: string) => navigation.navigate('AirportDetail', { icao }), [navigation]);
  useAutoCenter({ linkTarget, selection, selected, centerOn: camera.centerOn });
  useBackToClose(isVisible && selected !== null, clearSelection);

  // An open sheet reports its own failure, and makes the empty and loading notices pointless.
  const hasTrafficNotice = !selected || (traffic.failure !== null && selected.status !== 'failed');
  const details =
    selected &&
    (layout.isWide ? (
      <AircraftPanel aircraft={selected} onClose={clearSelection} />
    ) : (
      <AircraftSheet
        aircraft={selected}
        maxHeight={layout.maxSheetHeight}
        onHeightChange={layout.setSheetHeight}
        onClose={clearSelection}
      />
    ));

  return (
    <Screen isBelowTabBar>
      {isVisible && airports.map(({ icao }) => <AirportWeatherPoller key={icao} icao={icao} />)}
      <MapLayout
        layout={layout}
        search={
          <AircraftSearch onSelect={(aircraft) => select(aircraft, 'search')}>
            {hasTrafficNotice && <TrafficNotice traffic={traffic} />}
          </AircraftSearch>
        }
        details={details}
        footer={
          <MapFooter
            isVisible={isVisible}
            hasControls={!layout.isSheetOpen}
            isLocating={user.isLocating}
            onLocate={user.locate}
          />
        }
        map={
          <LiveMap
            camera={camera.requestedCamera}
            padding={layout.padding}
            viewport={viewport}
            traffic={traffic.aircraft}
            followed={followed}
            selected={selected}
            airportLabels={airportLabels}
            areaOutline={areaOutline}
            userPosition={user.position}
            isVisible={isVisible}
            onCameraChange={camera.recordCamera}
            onAircraftSelect={(aircraft) => select(aircraft, 'marker')}
            onClusterPress={camera.zoomInOn}
            onAirportPress={openAirport}
            onBackgroundPress={clearSelection}
          />
        }
      />
    </Screen>
  );
}
