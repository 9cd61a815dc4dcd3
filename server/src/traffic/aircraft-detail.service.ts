import { HttpStatus, Injectable } from '@nestjs/common';
import { maxBy } from 'es-toolkit';
import { describeCallsign } from '../airlines/flight-number.js';
import { AirportsService } from '../airports/airports.service.js';
import { ParameterException } from '../common/api-error.js';
import { UpstreamError } from '../upstream/upstream-error.js';
import { getTypeName } from './aircraft-types.js';
import { AltimetryService } from './altimetry.service.js';
import { describeCurrentLeg } from './legs/current-leg.js';
import { toPosition } from './position-format.js';
import type { Requester } from './repositories/adsb.gateway.js';
import { LastPositionStore } from './repositories/last-position.store.js';
import { LookupRepository } from './repositories/lookup.repository.js';
import { TraceRepository } from './repositories/trace.repository.js';
import { RouteService } from './routes/route.service.js';
import { POLL_INTERVAL_MS } from './traffic.limits.js';
import type { AircraftDetail, AircraftPosition } from './traffic.schema.js';
import type { Trace } from './traffic.sources.js';

@Injectable()
export class AircraftDetailService {
  constructor(
    private readonly lookups: LookupRepository,
    private readonly lastPositions: LastPositionStore,
    private readonly traces: TraceRepository,
    private readonly routes: RouteService,
    private readonly altimetry: AltimetryService,
    private readonly airports: AirportsService,
  ) {}

  async getAircraft(icao24: string, requester: Requester): Promise<AircraftDetail> {
    const [isPositionCurrent, trace] = await Promise.all([
      this.refreshPosition(icao24, requester),
      // The detail is still useful without its trail and times.
      this.traces.getCurrentTrace(icao24, requester).catch(() => null),
    ]);
    const position = this.findNewestPosition(icao24, trace);
    if (!position) {
      if (!isPositionCurrent || !trace) throw new UpstreamError('the aircraft lookup failed');
      throw new ParameterException(HttpStatus.NOT_FOUND, 'icao24', 'no position is known for this address');
    }

    const sample = this.altimetry.createSample(position);
    // A failed request is not a loss of signal.
    const nowMs = isPositionCurrent ? Date.now() : sample.timeMs;
    const { fromIcao, ...leg } = describeCurrentLeg(trace?.samples ?? [], sample, nowMs, this.airports);
    const boardFlight = this.routes.findBoardMatch(position, fromIcao)?.flight ?? null;
    const { airlineName, flightNumber } = describeCallsign(position.callsign);
    return {
      position,
      ...leg,
      typeName: position.type && getTypeName(position.type),
      airlineName,
      flightNumber: boardFlight?.flightNo ?? flightNumber,
      route: await this.routes.findRoute(position, requester.priority, fromIcao),
      boardFlight,
    };
  }

  /** Requests the position unless a map request has just returned it. Returns false when the request fails. */
  private async refreshPosition(icao24: string, requester: Requester): Promise<boolean> {
    const known = this.lastPositions.findPosition(icao24);
    if (known && Date.now() - Date.parse(known.seenAt) < POLL_INTERVAL_MS) return true;
    return (await this.lookups.findMatches('icao24', [icao24], requester)).has(icao24);
  }

  private findNewestPosition(icao24: string, trace: Trace | null): AircraftPosition | null {
    const lastSample = trace?.samples.at(-1);
    const tracePosition = trace && lastSample ? toPosition({ ...trace, icao24 }, lastSample) : null;
    const positions = [this.lastPositions.findPosition(icao24), tracePosition].filter((position) => position !== null);
    return maxBy(positions, ({ seenAt }) => Date.parse(seenAt)) ?? null;
  }
}
