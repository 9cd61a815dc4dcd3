import { Global, Module } from '@nestjs/common';
import { AirportsModule } from '../../src/airports/airports.module.js';
import { WeatherModule } from '../../src/weather/weather.module.js';
import { WEATHER_SOURCES } from '../../src/weather/weather.sources.js';
import { ScenarioModule } from '../scenario/scenario.module.js';
import { ScenarioRegistry } from '../scenario/scenario.registry.js';
import { createSimulatedWeatherSources } from './simulated-weather.sources.js';
import { WeatherScenarioController } from './weather-scenario.controller.js';
import { WeatherScenarioService } from './weather-scenario.service.js';
import { WeatherSimulator } from './weather-simulator.js';

@Global()
@Module({
  imports: [AirportsModule, ScenarioModule, WeatherModule],
  controllers: [WeatherScenarioController],
  providers: [
    WeatherSimulator,
    WeatherScenarioService,
    {
      provide: WEATHER_SOURCES,
      useFactory: createSimulatedWeatherSources,
      inject: [WeatherSimulator, ScenarioRegistry],
    },
  ],
  exports: [WEATHER_SOURCES],
})
export class SimulatedWeatherModule {}
