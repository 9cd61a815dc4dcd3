import type { SourceModules } from '../src/app.module.js';
import { SimulatedPushModule } from './push/simulated-push.module.js';
import { SimulatedFlightsModule } from './flights/simulated-flights.module.js';
import { SimulatedWeatherModule } from './weather/simulated-weather.module.js';

export const SIMULATED_SOURCES: SourceModules = {
  weather: SimulatedWeatherModule,
  traffic: SimulatedFlightsModule,
  schiphol: SimulatedFlightsModule,
  push: SimulatedPushModule,
};
