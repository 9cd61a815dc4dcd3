import { Body, Controller, Get, HttpCode, HttpStatus, Post, Put, Query } from '@nestjs/common';
import { z } from 'zod';
import { DatabaseService } from '../../src/database/database.service.js';
import { FollowWorker } from '../../src/follows/worker/follow.worker.js';
import { ScenarioRegistry } from '../scenario/scenario.registry.js';
import { PUSH_MODES, type PushMode, type RecordedPush, RecordingPushSender } from './recording-push-sender.js';

@Controller('dev/scenario/push')
export class PushScenarioController {
  constructor(
    private readonly sender: RecordingPushSender,
    private readonly worker: FollowWorker,
    private readonly database: DatabaseService,
    registry: ScenarioRegistry,
  ) {
    registry.onReset(() => this.reset());
  }

  @Get()
  getMode(): { mode: PushMode } {
    return { mode: this.sender.mode };
  }

  @Put()
  @HttpCode(HttpStatus.NO_CONTENT)
  setMode(@Body('mode', { schema: z.enum(PUSH_MODES) }) mode: PushMode): void {
    this.sender.mode = mode;
  }

  @Get('messages')
  listPushes(@Query('after', { schema: z.coerce.number().int().default(0) }) sequence: number): RecordedPush[] {
    return this.sender.listPushesAfter(sequence);
  }

  /** Answers when the cycle has finished. */
  @Post('cycle')
  @HttpCode(HttpStatus.NO_CONTENT)
  runCycle(): Promise<void> {
    return this.worker.runCycle();
  }

  private async reset(): Promise<void> {
    if (this.database.isReady) await this.database.kysely.deleteFrom('device').execute();
    this.sender.reset();
  }
}
