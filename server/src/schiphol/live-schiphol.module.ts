import { Global, Module } from '@nestjs/common';
import { ConfigModule, type ConfigType } from '@nestjs/config';
import { upstreamConfig } from '../upstream/upstream.config.js';
import { PublicFlightsSource } from './public-flights/public-flights.source.js';
import { schipholConfig } from './schiphol.config.js';
import { SchipholSources } from './schiphol.sources.js';
import { CdmSiteSource } from './slots/cdm-site.source.js';

function createSources(
  { board, slotTimes }: ConfigType<typeof schipholConfig>,
  { timeoutMs }: ConfigType<typeof upstreamConfig>,
): SchipholSources {
  return {
    board: board && new PublicFlightsSource({ ...board, timeoutMs }),
    slotTimes: slotTimes && new CdmSiteSource({ ...slotTimes, timeoutMs }),
  };
}

@Global()
@Module({
  imports: [ConfigModule.forFeature(schipholConfig), ConfigModule.forFeature(upstreamConfig)],
  providers: [
    { provide: SchipholSources, useFactory: createSources, inject: [schipholConfig.KEY, upstreamConfig.KEY] },
  ],
  exports: [SchipholSources],
})
export class LiveSchipholModule {}
