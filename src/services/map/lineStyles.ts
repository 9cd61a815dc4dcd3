import type { MapLine } from '@/lib/map/lines';
import { getTint, type Colors } from '@/theme/colors';

export function getLineStroke(style: MapLine['style'], colors: Colors): { color: string; widthPt: number } {
  if (style === 'guide') return { color: getTint(colors.accent, 0.45), widthPt: 1 };
  return { color: colors.accent, widthPt: style === 'track' ? 2.5 : 2 };
}
