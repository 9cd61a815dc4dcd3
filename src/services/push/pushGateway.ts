import type { Follow, FollowRegistration, RegisteredFollow } from '../api/generated';
import type { AlertData } from '../notifications/notifications';

export interface PushToken {
  value: string;
  environment: FollowRegistration['environment'];
}

export type RegistrationOptions = Pick<
  FollowRegistration,
  'palette' | 'previousToken' | 'pushToStartToken' | 'activities'
>;

export interface RegistrationResult {
  /** Which side shows the notifications from now on. */
  notifier: 'server' | 'app';
  /** Nothing but background refresh checks the follows while the app is closed. */
  mayBeLate: boolean;
  /** The server's copies, whose states the app adopts. */
  follows: RegisteredFollow[];
}

export const FAILED_REGISTRATION: RegistrationResult = { notifier: 'app', mayBeLate: true, follows: [] };

export type PushMessage = ({ type: 'alert' } & AlertData) | { type: 'tokenChange' } | { type: 'serviceTimeout' };

/** Keeps follows current while the app is closed: through APNs on iOS, and a foreground service on Android. */
export interface PushGateway {
  /** Resolves to null where the device has no token. Never rejects. */
  getToken(): Promise<PushToken | null>;
  /** Replaces the registered follows with `follows`. Rejects when the server is slow or refuses. */
  register(token: PushToken | null, follows: Follow[], options: RegistrationOptions): Promise<RegistrationResult>;
  unregister(followId: string, token: PushToken | null): Promise<void>;
  /** A background task stays alive until `handler` settles. Returns the function that unsubscribes. */
  onMessage(handler: (message: PushMessage) => Promise<void>): () => void;
}
