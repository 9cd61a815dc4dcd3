import { Module } from '@nestjs/common';
import { AirportsModule } from '../airports/airports.module.js';
import { WeatherFeeds } from './feeds/weather-feeds.js';
import { WeatherCache } from './weather.cache.js';
import { WeatherController } from './weather.controller.js';
import { WeatherService } from './weather.service.js';

@Module({
  imports: [AirportsModule],
  controllers: [WeatherController],
  providers: [WeatherFeeds, WeatherCache, WeatherService],
  exports: [WeatherFeeds, WeatherService],
})
export class WeatherModule {}
