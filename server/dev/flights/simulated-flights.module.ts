import { Global, Module } from '@nestjs/common';
import { AirportsModule } from '../../src/airports/airports.module.js';
import { SchipholModule } from '../../src/schiphol/schiphol.module.js';
import { SchipholSources } from '../../src/schiphol/schiphol.sources.js';
import { TrafficModule } from '../../src/traffic/traffic.module.js';
import { TRAFFIC_SOURCES } from '../../src/traffic/traffic.sources.js';
import { ScenarioModule } from '../scenario/scenario.module.js';
import { FlightScenarioController } from './scenario/flight-scenario.controller.js';
import { FlightScenarioService } from './scenario/flight-scenario.service.js';
import { SimulatedAdsbSource } from './sources/simulated-adsb.source.js';
import { SimulatedBoardSource } from './sources/simulated-board.source.js';
import { SimulatedRouteSource } from './sources/simulated-route.source.js';
import { SimulatedSlotTimeSource } from './sources/simulated-slot-time.source.js';
import { SimulatedSchipholSources, SimulatedTrafficSources } from './sources/simulated-sources.js';
import { FlightWorld } from './world/flight-world.js';
import { RouteCatalog } from './world/route-catalog.js';
import { Timetable } from './world/timetable.js';

@Global()
@Module({
  imports: [AirportsModule, ScenarioModule, SchipholModule, TrafficModule],
  controllers: [FlightScenarioController],
  providers: [
    RouteCatalog,
    Timetable,
    FlightWorld,
    FlightScenarioService,
    SimulatedAdsbSource,
    SimulatedRouteSource,
    SimulatedBoardSource,
    SimulatedSlotTimeSource,
    { provide: TRAFFIC_SOURCES, useClass: SimulatedTrafficSources },
    { provide: SchipholSources, useClass: SimulatedSchipholSources },
  ],
  exports: [TRAFFIC_SOURCES, SchipholSources],
})
export class SimulatedFlightsModule {}
