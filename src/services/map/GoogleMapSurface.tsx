import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type MapPressEvent } from 'react-native-maps';

import { MAX_ZOOM, MIN_ZOOM } from '@/lib/map/camera';
import { MAP_COLORS } from '@/theme/mapColors';
import { usePaletteName } from '@/theme/themeContext';

import { buildGoogleMapStyle } from './googleMapStyle';
import { GoogleAircraft, GoogleCluster, GoogleLabel, GoogleLine, GoogleUserPosition } from './googleMarkers';
import type { MapSurfaceProps } from './mapSurface';
import { useGoogleCamera } from './useGoogleCamera';

/** Markers depend only on the map being ready, not on its tiles, so the aircraft layer outlasts a tile failure. */
export function GoogleMapSurface(props: MapSurfaceProps): ReactElement {
  const { padding, aircraft, selectedAircraft, clusters, labels, lines, userPosition } = props;
  const { onAircraftPress, onClusterPress, onAirportPress, onBackgroundPress } = props;
  const paletteName = usePaletteName();
  const cameraProps = useGoogleCamera(props);
  const mapStyle = useMemo(() => buildGoogleMapStyle(MAP_COLORS[paletteName]), [paletteName]);

  const aircraftMarkers = useMemo(
    () => aircraft?.map((marker) => <GoogleAircraft key={marker.icao24} {...marker} onPress={onAircraftPress} />),
    [aircraft, onAircraftPress],
  );

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // A marker's press event bubbles to the map.
    if (nativeEvent.action !== 'marker-press') onBackgroundPress?.();
  }

  return (
    <MapView
      {...cameraProps}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={mapStyle}
      userInterfaceStyle={paletteName === 'dim' ? 'dark' : 'light'}
      mapPadding={padding}
      paddingAdjustmentBehavior="never"
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsBuildings={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onPress={handlePress}
    >
      {lines?.map((line) => (
        <GoogleLine key={line.id} line={line} />
      ))}
      {userPosition && <GoogleUserPosition lat={userPosition.lat} lon={userPosition.lon} />}
      {aircraftMarkers}
      {clusters?.map((cluster) => (
        <GoogleCluster key={cluster.id} {...cluster} onPress={onClusterPress} />
      ))}
      {labels?.map((label) => (
        <GoogleLabel
          key={label.code}
          {...label}
          onPress={label.kind === 'airport' ? onAirportPress : onAircraftPress}
        />
      ))}
      {selectedAircraft && <GoogleAircraft key={selectedAircraft.icao24} {...selectedAircraft} isSelected />}
    </MapView>
  );
}
