import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIDE_PANEL_WIDTH, type MapLayoutMetrics } from '@/hooks/map/useMapLayout';
import { SPACING } from '@/theme/metrics';

interface MapLayoutProps {
  layout: MapLayoutMetrics;
  map: ReactNode;
  search: ReactNode;
  details: ReactNode;
  footer: ReactNode;
}

/** Stacks the controls over the map. They precede it in the tree, so screen readers reach them before the markers. */
export function MapLayout({ layout, map, search, details, footer }: MapLayoutProps): ReactElement {
  const { isWide, padding, footerBottom, handleLayout } = layout;
  return (
    <View style={styles.container} onLayout={handleLayout}>
      <View style={[styles.column, isWide && styles.sideColumn, { bottom: padding.bottom }]}>
        {search}
        {isWide && details}
      </View>
      {!isWide && <View style={styles.sheetLayer}>{details}</View>}
      <View style={[styles.footer, { bottom: footerBottom }]}>{footer}</View>
      <View style={styles.map}>{map}</View>
    </View>
  );
}

const OVERLAY = { position: 'absolute', zIndex: 1, pointerEvents: 'box-none' } as const;

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  map: { flex: 1 },
  column: { ...OVERLAY, top: SPACING.md, left: SPACING.lg, right: SPACING.lg, gap: SPACING.sm },
  sideColumn: { width: SIDE_PANEL_WIDTH },
  sheetLayer: { ...OVERLAY, inset: 0, zIndex: 2 },
  footer: { ...OVERLAY, left: SPACING.lg, right: SPACING.lg, gap: SPACING.xs },
});
