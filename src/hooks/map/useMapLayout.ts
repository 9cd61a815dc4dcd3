import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import type { MapPadding, MapSize } from '@/lib/map/camera';
import { SPACING } from '@/theme/metrics';

import { useLayoutSize } from './useLayoutSize';

export interface MapLayoutMetrics {
  isWide: boolean;
  isSheetOpen: boolean;
  size: MapSize;
  /** Keeps the map's centre and Google's logo clear of the controls. */
  padding: MapPadding;
  footerBottom: number;
  maxSheetHeight: number;
  setSheetHeight: (height: number) => void;
  handleLayout: (event: LayoutChangeEvent) => void;
}

export const SIDE_PANEL_WIDTH = 370;
const SEARCH_HEIGHT = 60;
const CREDIT_HEIGHT = 16;
const CONTROLS_HEIGHT = 50;
const MAX_SHEET_FRACTION = 0.62;

export function useMapLayout(hasSelection: boolean): MapLayoutMetrics {
  const isWide = useIsWideLayout();
  const insets = useSafeAreaInsets();
  const [size, handleLayout] = useLayoutSize();
  const [sheetHeight, setSheetHeight] = useState(0);

  const isSheetOpen = hasSelection && !isWide;
  const footerBottom = (isSheetOpen ? sheetHeight : insets.bottom) + SPACING.xs;
  const bottom = footerBottom + CREDIT_HEIGHT + (isSheetOpen ? 0 : CONTROLS_HEIGHT);
  const left = hasSelection && isWide ? SIDE_PANEL_WIDTH + SPACING.lg : 0;
  const padding = useMemo(() => ({ top: SEARCH_HEIGHT, right: 0, bottom, left }), [bottom, left]);

  const maxSheetHeight = Math.round(size.height * MAX_SHEET_FRACTION);
  return { isWide, isSheetOpen, size, padding, footerBottom, maxSheetHeight, setSheetHeight, handleLayout };
}
