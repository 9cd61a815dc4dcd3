import { memo, useRef, type ReactElement, type ReactNode } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Marker, Polyline, type LatLng, type MapMarker, type Point } from 'react-native-maps';

import { getDistanceNm, METERS_PER_NM, type Coordinates } from '@/lib/geo/greatCircle';
import type { MapLine } from '@/lib/map/lines';
import type { AircraftMarker, ClusterMarker, LabelMarker } from '@/lib/map/markers';
import { useColors, usePaletteName } from '@/theme/themeContext';

import { getLineStroke } from './lineStyles';
import { MARKER_IMAGES } from './markerImages';
import { ClusterView, LabelView, UserPositionView } from './markerViews';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const BOTTOM_ANCHOR = { x: 0.5, y: 1 };
const Z_INDEX = { userPosition: 1, aircraft: 2, label: 3, cluster: 4, selectedAircraft: 5 };
const DASH_LENGTH_PT = 5;
const DASHES_AND_SPACES_PER_LINE = 31;

export function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

interface GoogleAircraftProps extends AircraftMarker {
  isSelected?: boolean;
  onPress?: (icao24: string) => void;
}

export const GoogleAircraft = memo(function GoogleAircraft(props: GoogleAircraftProps): ReactElement {
  const { icao24, name, trackDeg, symbol, isSelected, onPress } = props;
  const image = MARKER_IMAGES[usePaletteName()][symbol];
  // Android has only `image`. On iOS, `image` creates a view for each marker and `icon` does not.
  const imageProps = Platform.OS === 'ios' ? { icon: image } : { image };
  return (
    <Marker
      {...imageProps}
      flat
      accessibilityLabel={name}
      coordinate={toLatLng(props)}
      anchor={CENTER_ANCHOR}
      rotation={trackDeg}
      zIndex={isSelected ? Z_INDEX.selectedAircraft : Z_INDEX.aircraft}
      tracksViewChanges={false}
      onPress={() => onPress?.(icao24)}
    />
  );
});

interface ViewMarkerProps {
  position: Coordinates;
  accessibilityLabel: string;
  anchor: Point;
  zIndex: number;
  onPress?: () => void;
  children: ReactNode;
}

/** Google draws a snapshot of the children, taken after their layout. The caller changes the `key` for a new one. */
function ViewMarker({ position, children, ...props }: ViewMarkerProps): ReactElement {
  const markerRef = useRef<MapMarker>(null);
  return (
    <Marker {...props} ref={markerRef} coordinate={toLatLng(position)} tracksViewChanges={false}>
      <View collapsable={false} onLayout={() => markerRef.current?.redraw()}>
        {children}
      </View>
    </Marker>
  );
}

type GoogleClusterProps = ClusterMarker & { onPress?: (position: Coordinates) => void };

export const GoogleCluster = memo(function GoogleCluster(props: GoogleClusterProps): ReactElement {
  const { lat, lon, aircraftCount, onPress } = props;
  return (
    <ViewMarker
      key={`${usePaletteName()} ${aircraftCount}`}
      position={props}
      accessibilityLabel={`${aircraftCount} aircraft`}
      anchor={CENTER_ANCHOR}
      zIndex={Z_INDEX.cluster}
      onPress={() => onPress?.({ lat, lon })}
    >
      <ClusterView aircraftCount={aircraftCount} />
    </ViewMarker>
  );
});

type GoogleLabelProps = LabelMarker & { onPress?: (code: string) => void };

export const GoogleLabel = memo(function GoogleLabel({ onPress, ...label }: GoogleLabelProps): ReactElement {
  return (
    <ViewMarker
      key={[usePaletteName(), label.title, label.status, label.detail].join(' ')}
      position={label}
      accessibilityLabel={label.accessibilityLabel}
      anchor={BOTTOM_ANCHOR}
      zIndex={Z_INDEX.label}
      onPress={() => onPress?.(label.code)}
    >
      <LabelView {...label} />
    </ViewMarker>
  );
});

export const GoogleUserPosition = memo(function GoogleUserPosition(position: Coordinates): ReactElement {
  return (
    <ViewMarker
      key={usePaletteName()}
      position={position}
      accessibilityLabel="Your location"
      anchor={CENTER_ANCHOR}
      zIndex={Z_INDEX.userPosition}
    >
      <UserPositionView />
    </ViewMarker>
  );
});

/** Google measures a dash in pixels on Android and in metres on iOS. */
function getDashLength({ points }: MapLine): number {
  const [start, end] = [points[0], points.at(-1)];
  if (Platform.OS === 'android' || !start || !end) return DASH_LENGTH_PT * PixelRatio.get();
  return Math.max(1, (getDistanceNm(start, end) * METERS_PER_NM) / DASHES_AND_SPACES_PER_LINE);
}

export const GoogleLine = memo(function GoogleLine({ line }: { line: MapLine }): ReactElement {
  const { color, widthPt } = getLineStroke(line.style, useColors());
  return (
    <Polyline
      coordinates={line.points.map(toLatLng)}
      strokeColor={color}
      strokeWidth={widthPt}
      lineCap="butt"
      lineJoin="round"
      lineDashPattern={line.style === 'gap' ? [getDashLength(line), getDashLength(line)] : undefined}
    />
  );
});
