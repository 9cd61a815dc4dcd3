import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import type { ConfigType } from '@nestjs/config';
import { HealthRegistry } from '../health/health.registry.js';
import { upstreamConfig } from '../upstream/upstream.config.js';
import { ApnsClient } from './apns-client.js';
import { type PushEnvironment, type PushMessage, type PushResult, PushSender } from './push-sender.js';
import { type ApnsSettings, pushConfig } from './push.config.js';

@Injectable()
export class ApnsSender extends PushSender implements OnApplicationShutdown {
  private readonly clients: Record<PushEnvironment, ApnsClient | null>;

  constructor(
    @Inject(pushConfig.KEY) config: ConfigType<typeof pushConfig>,
    @Inject(upstreamConfig.KEY) { timeoutMs }: ConfigType<typeof upstreamConfig>,
    healthRegistry: HealthRegistry,
  ) {
    super();
    const createClient = (name: string, settings: ApnsSettings | null): ApnsClient | null => {
      const monitor = healthRegistry.registerFeed(name, settings !== null);
      return settings && new ApnsClient(settings, timeoutMs, monitor);
    };
    this.clients = {
      production: createClient('apnsProduction', config.production),
      sandbox: createClient('apnsSandbox', config.sandbox),
    };
  }

  isEnabled(environment: PushEnvironment): boolean {
    return this.clients[environment] !== null;
  }

  async send(message: PushMessage): Promise<PushResult> {
    return this.clients[message.environment]?.send(message) ?? { outcome: 'retry' };
  }

  async onApplicationShutdown(): Promise<void> {
    await Promise.all(Object.values(this.clients).map((client) => client?.close()));
  }
}
