import { Global, Module } from '@nestjs/common';
import { ConfigModule, type ConfigType } from '@nestjs/config';
import { upstreamConfig } from '../upstream/upstream.config.js';
import { ReadsbSource } from './providers/readsb.source.js';
import { VrsRouteSource } from './providers/vrs-route.source.js';
import { trafficConfig } from './traffic.config.js';
import { TRAFFIC_SOURCES, type TrafficSources } from './traffic.sources.js';

function createSources(
  { adsbBaseUrl, routesBaseUrl, ...options }: ConfigType<typeof trafficConfig>,
  { timeoutMs }: ConfigType<typeof upstreamConfig>,
): TrafficSources {
  const hasAccess = options.apiKey !== null || !options.provider.isKeyRequired;
  return {
    adsb: adsbBaseUrl && hasAccess ? new ReadsbSource({ ...options, baseUrl: adsbBaseUrl, timeoutMs }) : null,
    routes: routesBaseUrl ? new VrsRouteSource(routesBaseUrl, timeoutMs) : null,
  };
}

@Global()
@Module({
  imports: [ConfigModule.forFeature(trafficConfig), ConfigModule.forFeature(upstreamConfig)],
  providers: [{ provide: TRAFFIC_SOURCES, inject: [trafficConfig.KEY, upstreamConfig.KEY], useFactory: createSources }],
  exports: [TRAFFIC_SOURCES],
})
export class LiveTrafficModule {}
