import { useCallback, useState } from 'react';

import type { Coordinates } from '@/lib/geo/greatCircle';
import { MAX_ZOOM, type MapCamera } from '@/lib/map/camera';

export interface MapCameraControls {
  /** The surface's `camera` prop. */
  requestedCamera: MapCamera;
  /** Where the map is, or is moving to. */
  currentCamera: MapCamera;
  isInitialCamera: boolean;
  /** Keeps the current zoom if it is at least `minZoom`. */
  centerOn: (center: Coordinates, minZoom: number) => void;
  zoomInOn: (center: Coordinates) => void;
  recordCamera: (camera: MapCamera) => void;
}

const ZOOM_IN_STEP = 2;

export function useMapCamera(getInitialCamera: () => MapCamera): MapCameraControls {
  const [initialCamera] = useState(getInitialCamera);
  const [cameras, setCameras] = useState({ requestedCamera: initialCamera, currentCamera: initialCamera });

  const moveCamera = useCallback(({ lat, lon }: Coordinates, getZoom: (currentZoom: number) => number) => {
    setCameras(({ currentCamera }) => {
      const camera = { center: { lat, lon }, zoom: Math.min(getZoom(currentCamera.zoom), MAX_ZOOM) };
      return { requestedCamera: camera, currentCamera: camera };
    });
  }, []);

  return {
    ...cameras,
    isInitialCamera: cameras.requestedCamera === initialCamera,
    centerOn: useCallback((center, minZoom) => moveCamera(center, (zoom) => Math.max(zoom, minZoom)), [moveCamera]),
    zoomInOn: useCallback((center) => moveCamera(center, (zoom) => zoom + ZOOM_IN_STEP), [moveCamera]),
    recordCamera: useCallback((currentCamera) => setCameras((previous) => ({ ...previous, currentCamera })), []),
  };
}
