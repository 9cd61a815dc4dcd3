import { useEffect, useMemo, useState } from 'react';

import { getViewport, panCamera, type MapCamera, type MapSize, type MapViewport } from '@/lib/map/camera';
import type { MapSurfaceProps } from '@/services/map/mapSurface';

interface ViewportControls {
  viewport: MapViewport;
  moveCamera: (update: (camera: MapCamera) => MapCamera) => void;
}

const IDLE_DELAY_MS = 120;

/** Holds the stand-in's camera as the Google map does: the `camera` prop moves it, and so does the user. */
export function useViewport({ camera, padding, onCameraChange }: MapSurfaceProps, size: MapSize): ViewportControls {
  // `view` is centred on the whole view; it is null until the user moves the map away from the `camera` prop.
  const [moved, setMoved] = useState<{ camera: MapCamera; padding: typeof padding; view: MapCamera | null }>({
    camera,
    padding,
    view: null,
  });

  const viewport = useMemo(
    () => (moved.view ? { ...moved.view, ...size } : getViewport(moved.camera, size, moved.padding)),
    [moved, size],
  );

  if (moved.camera !== camera) {
    setMoved({ camera, padding, view: null });
  } else if (moved.padding !== padding) {
    // The map stays still when a panel closes, and keeps its centre visible when one opens.
    const isPanelClosing = padding.bottom < moved.padding.bottom || padding.left < moved.padding.left;
    setMoved({ camera, padding, view: isPanelClosing ? viewport : moved.view });
  }

  useEffect(() => {
    if (!moved.view) return;
    const offset = { x: (padding.left - padding.right) / 2, y: (padding.top - padding.bottom) / 2 };
    const timer = setTimeout(() => onCameraChange?.(panCamera(viewport, offset)), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [moved.view, viewport, padding, onCameraChange]);

  return {
    viewport,
    moveCamera: (update) => setMoved((current) => ({ ...current, view: update(current.view ?? viewport) })),
  };
}
