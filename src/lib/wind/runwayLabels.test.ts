import { layOutRunwayLabels } from './runwayLabels';
import type { RunwayLayout } from './runwayLayout';

function buildNorthboundLayout(ident: string, x: number): RunwayLayout {
  return [
    { ident, x, y: 50 },
    { ident: null, x, y: -50 },
  ];
}

describe('layOutRunwayLabels', () => {
  it('puts a label beyond the end from which the runway is used', () => {
    const [label] = layOutRunwayLabels([buildNorthboundLayout('36', 0)], ['36']);
    expect(label!.y).toBeGreaterThan(50);
  });

  it('separates the labels of close parallels and keeps their order', () => {
    const layouts = [buildNorthboundLayout('36L', -3), buildNorthboundLayout('36R', 3)];
    const [left, right] = layOutRunwayLabels(layouts, ['36L', '36R']);
    expect(right!.x - left!.x).toBeGreaterThan(25);
  });
});
