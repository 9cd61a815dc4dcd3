import type { ComponentProps, ReactElement } from 'react';
import { useFollowStore } from '@/stores/follows/followStore';
import { DeliveryNotice } from './DeliveryNotice';

/** The notice for every bell of the board, whose rows have no room for one each. */
export function SlotDeliveryNotice(props: ComponentProps<typeof DeliveryNotice>): ReactElement | null {
  const hasSlotBell = useFollowStore(({ entries }) =>
    entries.some(({ follow }) => follow.kind === 'slot' && follow.notifyDelay),
  );
  return hasSlotBell ? <DeliveryNotice {...props} /> : null;
}
