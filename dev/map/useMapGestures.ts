import { clamp } from 'es-toolkit';
import { useRef } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

import { MAX_ZOOM, MIN_ZOOM, panCamera, type MapCamera, type ScreenOffset } from '@/lib/map/camera';

/** The part of React DOM's wheel event that is read. React Native's types have no `onWheel`. */
interface BrowserWheelEvent {
  clientX: number;
  clientY: number;
  deltaY: number;
  currentTarget: { getBoundingClientRect(): { left: number; top: number; width: number; height: number } };
}

interface MapGestureHandlers extends GestureResponderHandlers {
  onWheel: (event: BrowserWheelEvent) => void;
}

interface Touches extends ScreenOffset {
  count: number;
  spanPt: number;
}

const DRAG_THRESHOLD_PT = 4;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 240;

function readTouches({ nativeEvent }: GestureResponderEvent): Touches {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    count: nativeEvent.touches.length,
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spanPt: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Zooms so that the position at `focus`, an offset from the centre, stays where it is. */
function zoomCamera(camera: MapCamera, zoomDelta: number, focus: ScreenOffset): MapCamera {
  const zoom = clamp(camera.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM);
  return panCamera({ center: panCamera(camera, focus).center, zoom }, { x: -focus.x, y: -focus.y });
}

/** Returns the props of a view that pans by drag and zooms by pinch or wheel. A drag may start on a marker. */
export function useMapGestures(
  moveCamera: (update: (camera: MapCamera) => MapCamera) => void,
  onTap: (() => void) | undefined,
): MapGestureHandlers {
  const lastTouches = useRef<Touches | null>(null);
  const hasMoved = useRef(false);

  const isDragging = (event: GestureResponderEvent): boolean => {
    const [last, { x, y }] = [lastTouches.current, readTouches(event)];
    return hasMoved.current || (last !== null && Math.hypot(x - last.x, y - last.y) > DRAG_THRESHOLD_PT);
  };

  return {
    onStartShouldSetResponderCapture(event) {
      lastTouches.current = readTouches(event);
      hasMoved.current = false;
      return false;
    },
    onStartShouldSetResponder: () => true,
    onMoveShouldSetResponderCapture: isDragging,
    onResponderTerminationRequest: () => false,
    onResponderMove(event) {
      if (!isDragging(event)) return;
      const [last, touches] = [lastTouches.current, readTouches(event)];
      lastTouches.current = touches;
      hasMoved.current = true;
      if (last?.count !== touches.count) return;
      const zoomDelta = last.spanPt > 0 && touches.spanPt > 0 ? Math.log2(touches.spanPt / last.spanPt) : 0;
      const offset = { x: last.x - touches.x, y: last.y - touches.y };
      moveCamera((camera) => zoomCamera(panCamera(camera, offset), zoomDelta, { x: 0, y: 0 }));
    },
    onResponderRelease() {
      if (!hasMoved.current) onTap?.();
      lastTouches.current = null;
      hasMoved.current = false;
    },
    onWheel({ clientX, clientY, deltaY, currentTarget }) {
      const { left, top, width, height } = currentTarget.getBoundingClientRect();
      const focus = { x: clientX - left - width / 2, y: clientY - top - height / 2 };
      moveCamera((camera) => zoomCamera(camera, -deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL, focus));
    },
  };
}
