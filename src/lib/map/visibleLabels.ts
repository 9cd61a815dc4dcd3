import type { Coordinates } from '@/lib/geo/greatCircle';

import { getScreenOffset, isInViewport, type MapViewport } from './camera';

/** The size of a label with a category, a temperature and a wind. */
const LABEL_WIDTH_PT = 200;
const LABEL_HEIGHT_PT = 27;

/** Returns the labels in the viewport. Of two that would overlap, the earlier one is kept. */
export function selectVisibleLabels<Label extends Coordinates>(
  labels: readonly Label[],
  viewport: MapViewport,
): Label[] {
  const visibleLabels: Label[] = [];
  for (const label of labels) {
    const isCovered = visibleLabels.some((other) => {
      const { x, y } = getScreenOffset({ center: other, zoom: viewport.zoom }, label);
      return Math.abs(x) < LABEL_WIDTH_PT && Math.abs(y) < LABEL_HEIGHT_PT;
    });
    if (!isCovered && isInViewport(viewport, label, LABEL_WIDTH_PT)) visibleLabels.push(label);
  }
  return visibleLabels;
}
