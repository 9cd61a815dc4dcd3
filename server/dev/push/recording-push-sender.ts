import { Injectable } from '@nestjs/common';
import { type PushEnvironment, type PushMessage, type PushResult, PushSender } from '../../src/push/push-sender.js';

const MAX_RECORDED_PUSH_COUNT = 1000;

export const PUSH_MODES = ['enabled', 'disabled', 'refused', 'slow'] as const;
export type PushMode = (typeof PUSH_MODES)[number];

export interface RecordedPush extends PushMessage {
  /** Increases with each push, also across resets. */
  sequence: number;
}

/** Records pushes in place of APNs, for the app's fake gateway to fetch. */
@Injectable()
export class RecordingPushSender extends PushSender {
  mode: PushMode = 'enabled';
  private pushes: RecordedPush[] = [];
  private lastSequence = 0;

  /** A development build on a real phone has a sandbox token. It cannot receive these pushes, so it is told to poll. */
  isEnabled(environment: PushEnvironment): boolean {
    return this.mode === 'enabled' && environment === 'production';
  }

  async send(message: PushMessage): Promise<PushResult> {
    this.lastSequence += 1;
    this.pushes = [...this.pushes, { ...message, sequence: this.lastSequence }].slice(-MAX_RECORDED_PUSH_COUNT);
    return { outcome: 'sent' };
  }

  listPushesAfter(sequence: number): RecordedPush[] {
    return this.pushes.filter((push) => push.sequence > sequence);
  }

  reset(): void {
    this.mode = 'enabled';
    this.pushes = [];
  }
}
