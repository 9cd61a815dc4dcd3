import { Controller, Get, Param, Query, UseFilters } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { z } from 'zod';
import { icaoSchema } from '../common/icao.schema.js';
import { ErrorResponses, JsonResponse } from '../common/json-response.decorator.js';
import { AircraftDetailService } from './aircraft-detail.service.js';
import { LegsService } from './legs/legs.service.js';
import { ProviderFailureFilter } from './provider-failure.filter.js';
import type { Requester } from './repositories/adsb.gateway.js';
import { ClientRequester } from './requester.decorator.js';
import { RunwayUseService } from './runways/runway-use.service.js';
import { AircraftSearchService } from './search/aircraft-search.service.js';
import {
  icao24Schema,
  type LegsQuery,
  legsQuerySchema,
  type SearchQuery,
  searchQuerySchema,
  type TrafficQuery,
  trafficQuerySchema,
} from './traffic.params.js';
import {
  type AircraftDetail,
  aircraftDetailSchema,
  type AircraftPosition,
  aircraftPositionSchema,
  type Leg,
  legSchema,
  type RunwayUse,
  runwayUseSchema,
  type TrafficSourceInfo,
  trafficSourceInfoSchema,
} from './traffic.schema.js';
import { TrafficService } from './traffic.service.js';

const COMMON_ERRORS = {
  400: 'A parameter is invalid',
  503: 'The provider is off, failing or out of budget, and no cache can answer',
};

@Controller()
@UseFilters(ProviderFailureFilter)
export class TrafficController {
  constructor(
    private readonly traffic: TrafficService,
    private readonly search: AircraftSearchService,
    private readonly details: AircraftDetailService,
    private readonly legs: LegsService,
    private readonly runwayUse: RunwayUseService,
  ) {}

  @Get('traffic')
  @ApiOperation({ summary: 'Aircraft within a radius of a point' })
  @JsonResponse(z.array(aircraftPositionSchema))
  @ErrorResponses(COMMON_ERRORS)
  getTraffic(
    @Query({ schema: trafficQuerySchema }) query: TrafficQuery,
    @ClientRequester() requester: Requester,
  ): Promise<AircraftPosition[]> {
    return this.traffic.getTraffic(query, requester);
  }

  @Get('traffic/source')
  @ApiOperation({ summary: 'The ADS-B provider and the credit that it requires' })
  @JsonResponse(trafficSourceInfoSchema)
  @ErrorResponses({ 503: 'No provider is configured' })
  getTrafficSource(): TrafficSourceInfo {
    return this.traffic.getSourceInfo();
  }

  @Get('aircraft')
  @ApiOperation({ summary: 'Aircraft being received now, by registration, callsign or flight number' })
  @JsonResponse(z.array(aircraftPositionSchema))
  @ErrorResponses(COMMON_ERRORS)
  searchAircraft(
    @Query({ schema: searchQuerySchema }) { query }: SearchQuery,
    @ClientRequester() requester: Requester,
  ): Promise<AircraftPosition[]> {
    return this.search.searchAircraft(query, requester);
  }

  @Get('aircraft/:icao24')
  @ApiOperation({ summary: 'Last position, phase, route and trail of an aircraft' })
  @JsonResponse(aircraftDetailSchema)
  @ErrorResponses({ ...COMMON_ERRORS, 404: 'No position is known' })
  getAircraft(
    @Param('icao24', { schema: icao24Schema }) icao24: string,
    @ClientRequester() requester: Requester,
  ): Promise<AircraftDetail> {
    return this.details.getAircraft(icao24, requester);
  }

  @Get('aircraft/:icao24/legs')
  @ApiOperation({ summary: "Legs of the provider's current trace or of one day, oldest first" })
  @JsonResponse(z.array(legSchema))
  @ErrorResponses({ ...COMMON_ERRORS, 410: 'The provider no longer has the day' })
  getLegs(
    @Param('icao24', { schema: icao24Schema }) icao24: string,
    @Query({ schema: legsQuerySchema }) { date }: LegsQuery,
    @ClientRequester() requester: Requester,
  ): Promise<Leg[]> {
    return this.legs.getLegs(icao24, date, requester);
  }

  @Get('airport/:icao/runway-use')
  @ApiOperation({ summary: 'Runways in use, inferred from aircraft on final approach or climbing out' })
  @JsonResponse(runwayUseSchema)
  @ErrorResponses({ ...COMMON_ERRORS, 404: 'The code is not in the airport table' })
  getRunwayUse(
    @Param('icao', { schema: icaoSchema }) icao: string,
    @ClientRequester() requester: Requester,
  ): Promise<RunwayUse> {
    return this.runwayUse.getRunwayUse(icao, requester);
  }
}
