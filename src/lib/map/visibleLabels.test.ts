import { selectVisibleLabels } from './visibleLabels';

const SCHIPHOL = { lat: 52.31, lon: 4.76 };
const ROTTERDAM = { lat: 51.96, lon: 4.44 };
const buildViewport = (zoom: number) => ({ center: SCHIPHOL, zoom, width: 400, height: 800 });

describe('selectVisibleLabels', () => {
  it('keeps the earlier of two labels that overlap', () => {
    expect(selectVisibleLabels([ROTTERDAM, SCHIPHOL], buildViewport(5))).toEqual([ROTTERDAM]);
  });

  it('shows both once the map is zoomed in', () => {
    expect(selectVisibleLabels([ROTTERDAM, SCHIPHOL], buildViewport(8))).toHaveLength(2);
  });

  it('culls a label outside the viewport', () => {
    expect(selectVisibleLabels([{ lat: 40.64, lon: -73.78 }], buildViewport(8))).toEqual([]);
  });
});
