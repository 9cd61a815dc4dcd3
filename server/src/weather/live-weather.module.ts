import { Global, Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { upstreamConfig } from '../upstream/upstream.config.js';
import { createWeatherSources } from './providers/create-weather-sources.js';
import { weatherConfig } from './weather.config.js';
import { WEATHER_SOURCES } from './weather.sources.js';

@Global()
@Module({
  imports: [ConfigModule.forFeature(weatherConfig), ConfigModule.forFeature(upstreamConfig)],
  providers: [
    { provide: WEATHER_SOURCES, useFactory: createWeatherSources, inject: [weatherConfig.KEY, upstreamConfig.KEY] },
  ],
  exports: [WEATHER_SOURCES],
})
export class LiveWeatherModule {}
