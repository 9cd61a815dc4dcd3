import type { SourceModules } from './app.module.js';
import { LivePushModule } from './push/live-push.module.js';
import { LiveSchipholModule } from './schiphol/live-schiphol.module.js';
import { LiveTrafficModule } from './traffic/live-traffic.module.js';
import { LiveWeatherModule } from './weather/live-weather.module.js';

export const LIVE_SOURCES: SourceModules = {
  weather: LiveWeatherModule,
  traffic: LiveTrafficModule,
  schiphol: LiveSchipholModule,
  push: LivePushModule,
};
