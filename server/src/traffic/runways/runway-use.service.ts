import { HttpStatus, Injectable } from '@nestjs/common';
import { AirportsService } from '../../airports/airports.service.js';
import { ParameterException } from '../../common/api-error.js';
import { AltimetryService } from '../altimetry.service.js';
import type { Requester } from '../repositories/adsb.gateway.js';
import { CircleRepository } from '../repositories/circle.repository.js';
import type { RunwayUse } from '../traffic.schema.js';
import { inferRunwayUse, RUNWAY_USE_RADIUS_NM } from './infer-runway-use.js';

@Injectable()
export class RunwayUseService {
  constructor(
    private readonly circles: CircleRepository,
    private readonly altimetry: AltimetryService,
    private readonly airports: AirportsService,
  ) {}

  async getRunwayUse(icao: string, requester: Requester): Promise<RunwayUse> {
    const airport = this.airports.findByIcao(icao);
    if (!airport) throw new ParameterException(HttpStatus.NOT_FOUND, 'icao', `${icao} is not in the airport table`);

    const area = { lat: airport.lat, lon: airport.lon, radiusNm: RUNWAY_USE_RADIUS_NM };
    const positions = await this.circles.getPositions(area, requester);
    const samples = positions.map((position) => this.altimetry.createSample(position));
    return inferRunwayUse(airport, samples, Date.now(), this.airports);
  }
}
