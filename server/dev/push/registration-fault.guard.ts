import { type CanActivate, type ExecutionContext, Injectable, ServiceUnavailableException } from '@nestjs/common';
import { setTimeout } from 'node:timers/promises';
import { FollowsController } from '../../src/follows/follows.controller.js';
import { RecordingPushSender } from './recording-push-sender.js';

/** Longer than the app's request timeout. */
const SLOW_REGISTRATION_MS = 12_000;

/** Fails `PUT /follows` in the `refused` and `slow` modes. */
@Injectable()
export class RegistrationFaultGuard implements CanActivate {
  constructor(private readonly sender: RecordingPushSender) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const { mode } = this.sender;
    const isRegistration = context.getHandler() === FollowsController.prototype.registerFollows;
    if (!isRegistration || mode === 'enabled' || mode === 'disabled') return true;

    if (mode === 'slow') await setTimeout(SLOW_REGISTRATION_MS);
    throw new ServiceUnavailableException(`Registration fails while the push mode is ${mode}`);
  }
}
