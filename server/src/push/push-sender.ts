export type PushEnvironment = 'sandbox' | 'production';

export interface PushMessage {
  token: string;
  environment: PushEnvironment;
  type: 'alert' | 'liveactivity';
  /** 10 is delivered at once and counts against the device's Live Activity budget; 5 does neither. */
  priority: 5 | 10;
  /** A later alert with the same value replaces the earlier one on screen. */
  collapseId: string | null;
  /** APNs keeps the push for an offline device until this time. */
  expiresAtMs: number;
  payload: object;
}

export type PushResult =
  /** `rejected` would fail again unchanged; `retry` may succeed later. */
  | { outcome: 'sent' | 'rejected' | 'retry' }
  /** The token has been invalid since `sinceMs`. */
  | { outcome: 'deadToken'; sinceMs: number };

export abstract class PushSender {
  abstract isEnabled(environment: PushEnvironment): boolean;

  /** Never rejects: a failure is a result. */
  abstract send(message: PushMessage): Promise<PushResult>;
}
