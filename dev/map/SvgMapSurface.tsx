import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLayoutSize } from '@/hooks/map/useLayoutSize';
import { isInViewport } from '@/lib/map/camera';
import { getLineStroke } from '@/services/map/lineStyles';
import type { MapSurfaceProps } from '@/services/map/mapSurface';
import { MAP_COLORS } from '@/theme/mapColors';
import { useColors, usePaletteName } from '@/theme/themeContext';

import { BaseMap } from './BaseMap';
import { SvgAircraft, SvgCluster, SvgLabel, SvgUserPosition } from './svgMarkers';
import { buildLinePath } from './svgPaths';
import { useMapGestures } from './useMapGestures';
import { useViewport } from './useViewport';

const LABEL_MARGIN_PT = 120;

/** The stand-in for the Google map. It needs no key and no network. */
export function SvgMapSurface(props: MapSurfaceProps): ReactElement {
  const { aircraft, selectedAircraft, clusters, labels, lines, userPosition } = props;
  const { onAircraftPress, onClusterPress, onAirportPress, onBackgroundPress } = props;
  const colors = useColors();
  const { water } = MAP_COLORS[usePaletteName()];
  const [size, handleLayout] = useLayoutSize();
  const { viewport, moveCamera } = useViewport(props, size);
  const gestureHandlers = useMapGestures(moveCamera, onBackgroundPress);

  return (
    <View testID="map" style={[styles.map, { backgroundColor: water }]} onLayout={handleLayout} {...gestureHandlers}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size.width} height={size.height}>
          <BaseMap viewport={viewport} />
          {lines?.map(({ id, style, points }) => {
            const { color, widthPt } = getLineStroke(style, colors);
            return (
              <Path
                key={id}
                d={buildLinePath(viewport, points)}
                fill="none"
                stroke={color}
                strokeWidth={widthPt}
                strokeLinejoin="round"
                strokeDasharray={style === 'gap' ? [5, 5] : undefined}
              />
            );
          })}
        </Svg>
      </View>
      {userPosition && <SvgUserPosition position={userPosition} viewport={viewport} />}
      {aircraft?.map((marker) => (
        <SvgAircraft key={marker.icao24} {...marker} viewport={viewport} onPress={onAircraftPress} />
      ))}
      {labels
        ?.filter((label) => isInViewport(viewport, label, LABEL_MARGIN_PT))
        .map((label) => (
          <SvgLabel
            key={label.code}
            {...label}
            viewport={viewport}
            onPress={label.kind === 'airport' ? onAirportPress : onAircraftPress}
          />
        ))}
      {clusters?.map((cluster) => (
        <SvgCluster key={cluster.id} {...cluster} viewport={viewport} onPress={onClusterPress} />
      ))}
      {selectedAircraft && <SvgAircraft {...selectedAircraft} viewport={viewport} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden', userSelect: 'none' },
  drawing: { pointerEvents: 'none' },
});
