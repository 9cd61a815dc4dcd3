import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';
import type { FollowNotification, FollowState } from '@/services/api/generated';
import type { AlertData, NotificationPermission, Notifications } from '@/services/notifications/notifications';

interface NotificationCentre {
  /** `undetermined` becomes `granted` at the first permission request. */
  permission: NotificationPermission;
  /** Newest first. */
  delivered: (FollowNotification & { state?: FollowState })[];
  /** Also counts the notifications that replaced another, which `delivered` hides. */
  deliveryCount: number;
}

export interface SimulatedNotifications extends Notifications {
  store: StoreApi<NotificationCentre>;
  /** Acts as the arrival of a push. */
  deliver(alert: AlertData): void;
  /** Acts as a tap on a delivered notification. */
  press(id: string): void;
}

const EMPTY_CENTRE: NotificationCentre = { permission: 'undetermined', delivered: [], deliveryCount: 0 };

export function createSimulatedNotifications(
  store: StoreApi<NotificationCentre> = createStore(() => EMPTY_CENTRE),
): SimulatedNotifications {
  const linkListeners = new Set<(link: string) => void>();
  let initialLink: string | null = null;

  function dismissNotification(id: string): void {
    store.setState(({ delivered }) => ({ delivered: delivered.filter((notification) => notification.id !== id) }));
  }

  function deliverAlert({ notification, state }: AlertData): void {
    if (store.getState().permission !== 'granted') return;
    dismissNotification(notification.id);
    store.setState(({ delivered, deliveryCount }) => ({
      delivered: [{ ...notification, state }, ...delivered],
      deliveryCount: deliveryCount + 1,
    }));
  }

  return {
    store,
    deliver: deliverAlert,
    press(id) {
      const link = store.getState().delivered.find((notification) => notification.id === id)?.link;
      if (!link) return;
      dismissNotification(id);
      if (linkListeners.size === 0) initialLink = link;
      linkListeners.forEach((listener) => listener(link));
    },
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      if (store.getState().permission === 'undetermined') store.setState({ permission: 'granted' });
      return store.getState().permission;
    },
    // Acts as a user who allows notifications there.
    openSystemSettings: async () => store.setState({ permission: 'granted' }),
    show: async (notification) => deliverAlert({ notification }),
    listDelivered: async () =>
      store.getState().delivered.map(({ state, ...notification }) => ({ notification, state })),
    dismissAll: async () => store.setState({ delivered: [] }),
    async getInitialLink() {
      const link = initialLink;
      initialLink = null;
      return link;
    },
    subscribeToLinks(listener) {
      linkListeners.add(listener);
      return () => linkListeners.delete(listener);
    },
  };
}

/** Kept in the browser's storage, because a phone's notifications outlive the app. */
export const simulatedNotifications = createSimulatedNotifications(
  createStore(persist(() => EMPTY_CENTRE, { name: 'dev:notifications' })),
);
