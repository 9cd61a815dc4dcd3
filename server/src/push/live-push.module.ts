import { Global, Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { upstreamConfig } from '../upstream/upstream.config.js';
import { ApnsSender } from './apns-sender.js';
import { PushSender } from './push-sender.js';
import { pushConfig } from './push.config.js';

@Global()
@Module({
  imports: [ConfigModule.forFeature(pushConfig), ConfigModule.forFeature(upstreamConfig)],
  providers: [{ provide: PushSender, useClass: ApnsSender }],
  exports: [PushSender],
})
export class LivePushModule {}
