/** A readsb aircraft record: level at 3,500 ft just west of Schiphol. */
export function buildReadsbAircraft(overrides: Record<string, unknown> = {}): Record<string, unknown> {
  const identity = { hex: '484a12', flight: 'KLM1001 ', r: 'PH-BXA', t: 'B738', category: 'A3' };
  const motion = { alt_baro: 3500, gs: 160.4, track: 89.6, baro_rate: 0 };
  return { ...identity, ...motion, lat: 52.300_049, lon: 4.6, seen_pos: 2, ...overrides };
}
