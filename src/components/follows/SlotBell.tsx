import type { SlotFlight } from '@/services/api/generated/types.gen';

export function SlotBell(_props: { flight: SlotFlight; variant: 'row' | 'card' }): null {
  return null;
}
