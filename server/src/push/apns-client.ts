import { HttpStatus } from '@nestjs/common';
import apn from '@parse/node-apn';
import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import { readFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import type { HealthMonitor } from '../health/health-monitor.js';
import { Backoff } from '../upstream/backoff.js';
import type { PushMessage, PushResult } from './push-sender.js';
import type { ApnsSettings } from './push.config.js';

const HTTPS_PORT = 443;
const INVALID_TOKEN_REASONS = ['BadDeviceToken', 'DeviceTokenNotForTopic'];
const REQUEST_ERROR_STATUSES: (number | undefined)[] = [
  HttpStatus.BAD_REQUEST,
  HttpStatus.NOT_FOUND,
  HttpStatus.METHOD_NOT_ALLOWED,
  HttpStatus.PAYLOAD_TOO_LARGE,
];

/** The connection, key and provider token of one APNs environment. */
export class ApnsClient {
  private readonly provider: apn.Provider;
  private readonly backoff = new Backoff();
  private readonly acceptedTypes = new Set<PushMessage['type']>();

  constructor(
    private readonly settings: ApnsSettings,
    private readonly timeoutMs: number,
    private readonly monitor: HealthMonitor,
  ) {
    const { host, port } = new URL(settings.url);
    this.provider = new apn.Provider({
      token: { key: readFileSync(settings.keyPath), keyId: settings.keyId, teamId: settings.teamId },
      address: host,
      port: Number(port || HTTPS_PORT),
      requestTimeout: timeoutMs,
      // One immediate retry renews an expired provider token. Later ones are the worker's.
      connectionRetryLimit: 1,
    });
  }

  async send(message: PushMessage): Promise<PushResult> {
    if (this.backoff.getRemainingMs() > 0) return { outcome: 'retry' };

    const { failed } = await this.provider.send(this.buildNotification(message), message.token);
    if (failed[0]) return this.handleFailure(message, failed[0]);
    this.acceptedTypes.add(message.type);
    this.backoff.recordSuccess();
    this.monitor.reportSuccess();
    return { outcome: 'sent' };
  }

  /** Waits at most `timeoutMs`, because a connection that has stalled never finishes closing. */
  async close(): Promise<void> {
    await Promise.race([this.provider.shutdown(), setTimeout(this.timeoutMs, null, { ref: false })]);
  }

  private buildNotification({ type, priority, collapseId, expiresAtMs, payload }: PushMessage): apn.Notification {
    const { bundleId } = this.settings;
    return new apn.Notification({
      pushType: type,
      topic: type === 'liveactivity' ? `${bundleId}.push-type.liveactivity` : bundleId,
      priority,
      collapseId,
      expiry: millisecondsToSeconds(expiresAtMs),
      rawPayload: payload,
    });
  }

  private handleFailure({ type }: PushMessage, { status, response }: apn.ResponseFailure): PushResult {
    const reason = response?.reason ?? 'no valid response';
    if (status === HttpStatus.GONE) return { outcome: 'deadToken', sinceMs: Number(response?.timestamp) || Date.now() };
    if (reason === 'TooManyRequests') return { outcome: 'retry' };
    // A wrong environment or topic gets this reply for every token, so it counts only after a success on that topic.
    if (INVALID_TOKEN_REASONS.includes(reason) && this.acceptedTypes.has(type)) {
      return { outcome: 'deadToken', sinceMs: Date.now() };
    }

    this.monitor.reportFailure(status ? `status ${status}, ${reason}` : reason);
    if (REQUEST_ERROR_STATUSES.includes(status)) return { outcome: 'rejected' };
    this.backoff.recordFailure(null);
    return { outcome: 'retry' };
  }
}
