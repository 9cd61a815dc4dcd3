import { useEffect, useRef, useState, type RefObject } from 'react';
import type MapView from 'react-native-maps';
import type { Camera, Details, MapViewProps, Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { getScreenOffset, type MapCamera } from '@/lib/map/camera';

import { toLatLng } from './googleMarkers';
import type { MapSurfaceProps } from './mapSurface';

interface GoogleCameraProps extends Pick<MapViewProps, 'initialCamera' | 'onMapReady' | 'onRegionChangeComplete'> {
  ref: RefObject<MapView | null>;
}

const ANIMATION_DURATION_MS = 450;
const CENTER_TOLERANCE_PT = 2;
const ZOOM_TOLERANCE = 0.05;

function toGoogleCamera({ center, zoom }: MapCamera): Camera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

function moveMap(map: MapView | null, camera: MapCamera, isMotionReduced: boolean): void {
  if (isMotionReduced) map?.setCamera(toGoogleCamera(camera));
  else map?.animateCamera(toGoogleCamera(camera), { duration: ANIMATION_DURATION_MS });
}

function hasReached(actual: MapCamera, target: MapCamera): boolean {
  const { x, y } = getScreenOffset(actual, target.center);
  return Math.hypot(x, y) <= CENTER_TOLERANCE_PT && Math.abs(actual.zoom - target.zoom) <= ZOOM_TOLERANCE;
}

/** Returns the `MapView` props that move the map to `camera` and report where it comes to rest. */
export function useGoogleCamera({ camera, onCameraChange }: MapSurfaceProps): GoogleCameraProps {
  const ref = useRef<MapView>(null);
  const pendingCamera = useRef<MapCamera | null>(null);
  const [initialCamera] = useState(() => toGoogleCamera(camera));
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isReady) return;
    pendingCamera.current = camera;
    moveMap(ref.current, camera, isMotionReduced);
  }, [camera, isReady, isMotionReduced]);

  // The region's longitude span is wrong across the antimeridian, so the camera is read instead.
  async function reportCamera(_region: Region, { isGesture }: Details): Promise<void> {
    const nativeCamera = await ref.current?.getCamera().catch(() => null);
    if (!nativeCamera) return;
    const { center, zoom = camera.zoom } = nativeCamera;
    const actual = { center: { lat: center.latitude, lon: center.longitude }, zoom };
    const target = pendingCamera.current;
    pendingCamera.current = null;
    // A change of `mapPadding` cancels an animation on Android, so a move that fell short is repeated once.
    if (target && !isGesture && !hasReached(actual, target)) moveMap(ref.current, target, isMotionReduced);
    onCameraChange?.(actual);
  }

  return { ref, initialCamera, onMapReady: () => setIsReady(true), onRegionChangeComplete: reportCamera };
}
