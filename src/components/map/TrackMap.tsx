import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '@/hooks/map/useLayoutSize';
import { useServices } from '@/hooks/useServices';
import { fitCamera, type MapPadding } from '@/lib/map/camera';
import { buildTrailLines, type TrailPoint } from '@/lib/map/lines';
import type { MapSurfaceProps } from '@/services/map/mapSurface';

interface TrackMapProps extends Pick<MapSurfaceProps, 'labels' | 'onAirportPress'> {
  track: readonly TrailPoint[];
  padding?: MapPadding;
}

const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };
/** Room for a label at each end of the track. */
const TRACK_MARGIN_PT = 64;

/** A map that fills its parent and fits `track` into it. A new `track` array fits the map again. */
export function TrackMap({ track, padding = NO_PADDING, ...surfaceProps }: TrackMapProps): ReactElement {
  const { MapSurface } = useServices();
  const [size, handleLayout] = useLayoutSize();
  const width = size.width - padding.left - padding.right - 2 * TRACK_MARGIN_PT;
  const height = size.height - padding.top - padding.bottom - 2 * TRACK_MARGIN_PT;
  const lines = useMemo(() => buildTrailLines(track), [track]);
  const camera = useMemo(() => {
    const path = lines.length > 0 ? lines.flatMap(({ points }) => points) : track;
    return fitCamera(path, { width, height });
  }, [lines, track, width, height]);

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <MapSurface {...surfaceProps} camera={camera} padding={padding} lines={lines} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
