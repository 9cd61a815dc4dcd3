import { Global, Module } from '@nestjs/common';
import { ScenarioModule } from '../scenario/scenario.module.js';

@Global()
@Module({ imports: [ScenarioModule] })
export class SimulatedWeatherModule {}
