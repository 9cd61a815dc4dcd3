import type { DirectionalWind, Wind } from '@/lib/wind/wind';

export function buildWind(directionDeg: number, speedKt: number, overrides: Partial<DirectionalWind> = {}): Wind {
  return {
    kind: 'directional',
    directionDeg,
    speedKt,
    gustKt: null,
    isLowerBound: false,
    sector: null,
    reference: 'true',
    ...overrides,
  };
}

export function buildVariableWind(speedKt: number, gustKt: number | null = null): Wind {
  return { kind: 'variable', speedKt, gustKt, isLowerBound: false };
}

export const CALM_WIND: Wind = { kind: 'calm', speedKt: 0, gustKt: null, isLowerBound: false };
