import { Global, Module } from '@nestjs/common';
import { SchipholSources } from '../../src/schiphol/schiphol.sources.js';
import { ScenarioModule } from '../scenario/scenario.module.js';

@Global()
@Module({
  imports: [ScenarioModule],
  providers: [{ provide: SchipholSources, useValue: { board: null, slotTimes: null } }],
  exports: [SchipholSources],
})
export class SimulatedFlightsModule {}
