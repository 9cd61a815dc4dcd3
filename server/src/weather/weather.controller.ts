import { Controller, Get, HttpStatus, Param, Req, Res } from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiResponse } from '@nestjs/swagger';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { icaoSchema } from '../common/icao.schema.js';
import { ErrorResponses, JsonResponse } from '../common/json-response.decorator.js';
import { Precompressed, sendSerializedJson } from '../common/serialized-json.js';
import { airportWeatherSchema, type WeatherStations, weatherStationsSchema } from './weather.schema.js';
import { WeatherService } from './weather.service.js';

@Controller()
export class WeatherController {
  constructor(private readonly service: WeatherService) {}

  @Get('airport/:icao/weather')
  @Precompressed()
  @ApiOperation({ summary: 'The latest ATIS, METAR and TAF of an airport' })
  @ApiOkResponse({ standardSchema: airportWeatherSchema })
  @ApiResponse({ status: HttpStatus.NOT_MODIFIED, description: 'If-None-Match names the current ETag' })
  @ErrorResponses({ 400: 'icao is malformed', 404: 'icao is not in the airport table' })
  async getAirportWeather(
    @Param('icao', { schema: icaoSchema }) icao: string,
    @Req() request: FastifyRequest,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    sendSerializedJson(request, reply, await this.service.getSerializedWeather(icao));
  }

  @Get('weather/stations')
  @ApiOperation({ summary: 'Every airport with a current METAR, so that the app finds the nearest one by itself' })
  @JsonResponse(weatherStationsSchema)
  getWeatherStations(): Promise<WeatherStations> {
    return this.service.listStations();
  }
}
