import { Module } from '@nestjs/common';
import { AirportsModule } from '../airports/airports.module.js';
import { SchipholModule } from '../schiphol/schiphol.module.js';
import { WeatherModule } from '../weather/weather.module.js';
import { AircraftDetailService } from './aircraft-detail.service.js';
import { AltimetryService } from './altimetry.service.js';
import { LegsService } from './legs/legs.service.js';
import { ObservationService } from './observation.service.js';
import { AdsbGateway } from './repositories/adsb.gateway.js';
import { CircleRepository } from './repositories/circle.repository.js';
import { LastPositionStore } from './repositories/last-position.store.js';
import { LookupRepository } from './repositories/lookup.repository.js';
import { RouteRepository } from './repositories/route.repository.js';
import { TraceRepository } from './repositories/trace.repository.js';
import { TrafficCaches } from './repositories/traffic-caches.js';
import { RouteService } from './routes/route.service.js';
import { RunwayUseService } from './runways/runway-use.service.js';
import { AircraftSearchService } from './search/aircraft-search.service.js';
import { TrafficController } from './traffic.controller.js';
import { TrafficService } from './traffic.service.js';

@Module({
  imports: [AirportsModule, SchipholModule, WeatherModule],
  controllers: [TrafficController],
  providers: [
    AdsbGateway,
    AircraftDetailService,
    AircraftSearchService,
    AltimetryService,
    CircleRepository,
    LastPositionStore,
    LegsService,
    LookupRepository,
    ObservationService,
    RouteRepository,
    RouteService,
    RunwayUseService,
    TraceRepository,
    TrafficCaches,
    TrafficService,
  ],
  exports: [ObservationService, TrafficCaches],
})
export class TrafficModule {}
