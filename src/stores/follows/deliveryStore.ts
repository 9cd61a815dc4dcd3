import { create } from 'zustand';
import type { NotificationPermission, Notifications } from '@/services/notifications/notifications';
import { registerEraseListener } from '../persistedStore';

interface Delivery {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  /** The latest registration left nothing that watches the follows while the app is closed. */
  mayBeLate: boolean;
}

/** Whether notifications can reach the user, and on time. */
export const useDeliveryStore = create<Delivery>(() => ({ permission: null, mayBeLate: false }));

export async function refreshPermission(notifications: Notifications): Promise<void> {
  useDeliveryStore.setState({ permission: await notifications.getPermission() });
}

export async function requestPermission(notifications: Notifications): Promise<void> {
  useDeliveryStore.setState({ permission: await notifications.requestPermission() });
}

registerEraseListener(() => useDeliveryStore.setState({ mayBeLate: false }));
