import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import type { Coordinates } from '@/lib/geo/greatCircle';
import type { MapViewport } from '@/lib/map/camera';
import { MARKER_IMAGE_SIZE_PT, type AircraftMarker, type ClusterMarker, type LabelMarker } from '@/lib/map/markers';
import { MARKER_IMAGES } from '@/services/map/markerImages';
import { ClusterView, LabelView, UserPositionView } from '@/services/map/markerViews';
import { usePaletteName } from '@/theme/themeContext';

import { getViewPoint } from './svgPaths';

type MarkerProps<Marker, Argument> = Marker & { viewport: MapViewport; onPress?: (argument: Argument) => void };

/** Smaller than the image, so that a mouse picks the right one of two close aircraft. */
const AIRCRAFT_TARGET_SIZE_PT = 26;
const LABEL_BOX = { width: 320, height: 80 };

function getCenteredBox(viewport: MapViewport, position: Coordinates, sizePt: number): Record<string, number> {
  const { x, y } = getViewPoint(viewport, position);
  return { left: x - sizePt / 2, top: y - sizePt / 2, width: sizePt, height: sizePt };
}

export const SvgAircraft = memo(function SvgAircraft(props: MarkerProps<AircraftMarker, string>): ReactElement {
  const { icao24, name, trackDeg, symbol, viewport, onPress } = props;
  return (
    <Touchable
      aria-label={name}
      testID={`aircraft-${symbol}`}
      style={[styles.marker, getCenteredBox(viewport, props, AIRCRAFT_TARGET_SIZE_PT)]}
      onPress={() => onPress?.(icao24)}
    >
      <View aria-hidden style={[styles.passive, { transform: [{ rotate: `${trackDeg}deg` }] }]}>
        <Image source={MARKER_IMAGES[usePaletteName()][symbol]} style={styles.image} />
      </View>
    </Touchable>
  );
});

export const SvgCluster = memo(function SvgCluster(props: MarkerProps<ClusterMarker, Coordinates>): ReactElement {
  const { lat, lon, aircraftCount, viewport, onPress } = props;
  return (
    <Touchable
      aria-label={`${aircraftCount} aircraft`}
      style={[styles.marker, getCenteredBox(viewport, props, MARKER_IMAGE_SIZE_PT)]}
      onPress={() => onPress?.({ lat, lon })}
    >
      <ClusterView aircraftCount={aircraftCount} />
    </Touchable>
  );
});

export const SvgLabel = memo(function SvgLabel(props: MarkerProps<LabelMarker, string>): ReactElement {
  const { x, y } = getViewPoint(props.viewport, props);
  return (
    <View style={[styles.label, { left: x - LABEL_BOX.width / 2, top: y - LABEL_BOX.height }]}>
      <View>
        <View aria-hidden>
          <LabelView {...props} />
        </View>
        <Touchable
          aria-label={props.accessibilityLabel}
          style={StyleSheet.absoluteFill}
          onPress={() => props.onPress?.(props.code)}
        />
      </View>
    </View>
  );
});

export function SvgUserPosition({
  position,
  viewport,
}: {
  position: Coordinates;
  viewport: MapViewport;
}): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label="Your location"
      style={[styles.marker, styles.passive, getCenteredBox(viewport, position, MARKER_IMAGE_SIZE_PT)]}
    >
      <UserPositionView />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  passive: { pointerEvents: 'none' },
  image: { width: MARKER_IMAGE_SIZE_PT, height: MARKER_IMAGE_SIZE_PT },
  label: {
    ...LABEL_BOX,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
