import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { MapSize } from '@/lib/map/camera';

/** Returns a view's size and its `onLayout` handler. The window's size applies until the first layout. */
export function useLayoutSize(): [MapSize, (event: LayoutChangeEvent) => void] {
  const frame = useSafeAreaFrame();
  const [size, setSize] = useState<MapSize>({ width: frame.width, height: frame.height });
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden tab measures zero.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return [size, handleLayout];
}
