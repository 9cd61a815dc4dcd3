import { type DynamicModule, Module, type Type } from '@nestjs/common';
import { DatabaseModule } from './database/database.module.js';
import { FollowsModule } from './follows/follows.module.js';
import { HealthModule } from './health/health.module.js';
import { SchipholModule } from './schiphol/schiphol.module.js';
import { TrafficModule } from './traffic/traffic.module.js';
import { WeatherModule } from './weather/weather.module.js';

/** The global modules that connect each feature to the outside world. */
export interface SourceModules {
  weather: Type;
  traffic: Type;
  schiphol: Type;
  push: Type;
}

@Module({ imports: [HealthModule, DatabaseModule, WeatherModule, SchipholModule, TrafficModule, FollowsModule] })
export class AppModule {
  static register(sources: SourceModules): DynamicModule {
    return { module: AppModule, imports: Object.values(sources) };
  }
}
