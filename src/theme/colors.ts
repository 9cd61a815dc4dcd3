export type PaletteName = 'dim' | 'bright';

const DIM = {
  background: '#0A0A0F',
  card: '#14141B',
  muted: '#1F1F28',
  raised: '#3A3A48',
  border: '#292933',
  foreground: '#F2F2F5',
  secondary: '#A1A1AE',
  accent: '#A394FF',
  onAccent: '#0A0A0F',
  good: '#3DDC84',
  info: '#5AAEFF',
  urgent: '#FF6B6B',
  severe: '#F277E0',
  warning: '#FBBF24',
  gate: '#FFD02B',
  onGate: '#16161D',
  scrim: '#000000A6',
};

export type ColorName = keyof typeof DIM;
export type Colors = Readonly<Record<ColorName, string>>;

const BRIGHT: Colors = {
  background: '#F4F4F7',
  card: '#FFFFFF',
  muted: '#EEEEF3',
  raised: '#FFFFFF',
  border: '#E2E2E9',
  foreground: '#16161D',
  secondary: '#62626F',
  accent: '#5B45E0',
  onAccent: '#FFFFFF',
  good: '#0A7038',
  info: '#135FC2',
  urgent: '#BA2424',
  severe: '#A61E94',
  warning: '#935400',
  gate: '#FFD02B',
  onGate: '#16161D',
  scrim: '#16161D66',
};

export const PALETTES: Readonly<Record<PaletteName, Colors>> = { dim: DIM, bright: BRIGHT };

const TINT_OPACITY = 0.13;

/** Returns a `#RRGGBB` colour as `#RRGGBBAA`. The default opacity is that of a pill's background. */
export function getTint(color: string, opacity: number = TINT_OPACITY): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
