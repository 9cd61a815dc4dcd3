import { Body, Controller, HttpCode, HttpStatus, Post, Put } from '@nestjs/common';
import {
  type ArrivalChange,
  arrivalChangeSchema,
  type ArrivalSetup,
  arrivalSetupSchema,
  type DepartureChange,
  departureChangeSchema,
  type SourceSettings,
  sourceSettingsSchema,
} from './flight-scenario.schema.js';
import { FlightScenarioService, type ScriptedFlightSummary } from './flight-scenario.service.js';

@Controller('dev/scenario')
export class FlightScenarioController {
  constructor(private readonly scenario: FlightScenarioService) {}

  @Put('arrival')
  setUpArrival(@Body({ schema: arrivalSetupSchema }) setup: ArrivalSetup): Promise<ScriptedFlightSummary> {
    return this.scenario.setUpArrival(setup);
  }

  @Post('arrival')
  @HttpCode(HttpStatus.OK)
  changeArrival(@Body({ schema: arrivalChangeSchema }) change: ArrivalChange): Promise<ScriptedFlightSummary> {
    return this.scenario.changeArrival(change);
  }

  @Post('departure')
  @HttpCode(HttpStatus.OK)
  changeDeparture(@Body({ schema: departureChangeSchema }) change: DepartureChange): Promise<ScriptedFlightSummary> {
    return this.scenario.changeDeparture(change);
  }

  @Post('sources')
  @HttpCode(HttpStatus.NO_CONTENT)
  changeSources(@Body({ schema: sourceSettingsSchema }) settings: SourceSettings): Promise<void> {
    return this.scenario.changeSources(settings);
  }
}
