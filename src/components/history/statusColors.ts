import type { LegStatus } from '@/lib/history/legStatus';
import type { ColorName } from '@/theme/colors';

export const STATUS_COLORS: Record<LegStatus, ColorName> = {
  inFlight: 'accent',
  landed: 'good',
  probablyLanded: 'warning',
  lost: 'warning',
  outdated: 'warning',
};
