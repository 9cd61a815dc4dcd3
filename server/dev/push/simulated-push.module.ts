import { Global, Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { DatabaseModule } from '../../src/database/database.module.js';
import { FollowsModule } from '../../src/follows/follows.module.js';
import { PushSender } from '../../src/push/push-sender.js';
import { ScenarioModule } from '../scenario/scenario.module.js';
import { PushScenarioController } from './push-scenario.controller.js';
import { RecordingPushSender } from './recording-push-sender.js';
import { RegistrationFaultGuard } from './registration-fault.guard.js';

@Global()
@Module({
  imports: [ScenarioModule, DatabaseModule, FollowsModule],
  controllers: [PushScenarioController],
  providers: [
    RecordingPushSender,
    { provide: PushSender, useExisting: RecordingPushSender },
    { provide: APP_GUARD, useClass: RegistrationFaultGuard },
  ],
  exports: [PushSender],
})
export class SimulatedPushModule {}
