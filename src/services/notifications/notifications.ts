import { z } from 'zod';
import type { FollowNotification } from '../api/generated';
import { zFollowNotification, zFollowState } from '../api/generated/zod.gen';

/** `undetermined`: the system can still show its prompt. */
export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** The custom data of a notification. Only a pushed one has a `state`. */
export const alertDataSchema = z.object({ notification: zFollowNotification, state: zFollowState.optional() });
export type AlertData = z.infer<typeof alertDataSchema>;

export interface Notifications {
  /** Reads the permission without showing a prompt. */
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;

  /** Replaces a notification with the same `id`. Does nothing without the permission. */
  show(notification: FollowNotification): Promise<void>;
  /** Returns the notifications that are still in the notification centre. */
  listDelivered(): Promise<AlertData[]>;
  dismissAll(): Promise<void>;

  /** Returns, once, the link of a notification that was tapped while nothing was subscribed. */
  getInitialLink(): Promise<string | null>;
  /** Calls `listener` with the link of each tapped notification. Returns the function that unsubscribes. */
  subscribeToLinks(listener: (link: string) => void): () => void;
}
