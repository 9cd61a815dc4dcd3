import { Injectable } from '@nestjs/common';
import { AdsbGateway, type Requester } from './repositories/adsb.gateway.js';
import { CircleRepository } from './repositories/circle.repository.js';
import type { TrafficQuery } from './traffic.params.js';
import type { AircraftPosition, TrafficSourceInfo } from './traffic.schema.js';

@Injectable()
export class TrafficService {
  constructor(
    private readonly circles: CircleRepository,
    private readonly gateway: AdsbGateway,
  ) {}

  getTraffic({ lat, lon, nm }: TrafficQuery, requester: Requester): Promise<AircraftPosition[]> {
    return this.circles.getPositions({ lat, lon, radiusNm: nm }, requester);
  }

  getSourceInfo(): TrafficSourceInfo {
    return this.gateway.getSource().info;
  }
}
