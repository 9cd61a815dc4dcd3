import { Module } from '@nestjs/common';
import { ScenarioController } from './scenario.controller.js';
import { ScenarioRegistry } from './scenario.registry.js';

@Module({ controllers: [ScenarioController], providers: [ScenarioRegistry], exports: [ScenarioRegistry] })
export class ScenarioModule {}
