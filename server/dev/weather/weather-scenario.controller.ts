import { Body, Controller, HttpCode, HttpStatus, Param, Post, Put } from '@nestjs/common';
import { icaoSchema } from '../../src/common/icao.schema.js';
import { type WeatherScript, weatherScriptSchema } from './scripted-reports.js';
import { WeatherScenarioService } from './weather-scenario.service.js';

@Controller('dev/scenario/weather/:icao')
export class WeatherScenarioController {
  constructor(private readonly service: WeatherScenarioService) {}

  @Put()
  @HttpCode(HttpStatus.NO_CONTENT)
  applyScript(
    @Param('icao', { schema: icaoSchema }) icao: string,
    @Body({ schema: weatherScriptSchema }) script: WeatherScript,
  ): Promise<void> {
    return this.service.applyScript(icao, script);
  }

  @Post('next-letter')
  @HttpCode(HttpStatus.NO_CONTENT)
  advanceLetter(@Param('icao', { schema: icaoSchema }) icao: string): Promise<void> {
    return this.service.advanceLetter(icao);
  }
}
