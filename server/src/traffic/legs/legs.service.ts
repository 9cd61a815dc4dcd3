import { HttpStatus, Injectable } from '@nestjs/common';
import { AirportsService } from '../../airports/airports.service.js';
import { ParameterException } from '../../common/api-error.js';
import { formatUtcDate } from '../position-format.js';
import type { Requester } from '../repositories/adsb.gateway.js';
import { TraceRepository, type TraceSnapshot } from '../repositories/trace.repository.js';
import type { Leg } from '../traffic.schema.js';
import { buildLeg } from './build-leg.js';
import { traceFlights } from './trace-flights.js';

@Injectable()
export class LegsService {
  constructor(
    private readonly traces: TraceRepository,
    private readonly airports: AirportsService,
  ) {}

  /** Returns the legs of the current trace, or those that start on the UTC day `date`, oldest first. */
  async getLegs(icao24: string, date: string | undefined, requester: Requester): Promise<Leg[]> {
    if (date === undefined) return this.buildLegs(icao24, await this.traces.getCurrentTrace(icao24, requester));

    if (date > formatUtcDate(Date.now())) {
      throw new ParameterException(HttpStatus.BAD_REQUEST, 'date', 'must not be after the current UTC day');
    }
    const oldestDate = this.traces.getOldestDate();
    if (date < oldestDate) {
      throw new ParameterException(HttpStatus.GONE, 'date', `the provider has no trace before ${oldestDate}`);
    }
    const trace = await this.traces.getTraceAround(icao24, date, requester);
    return this.buildLegs(icao24, trace).filter((leg) => leg.date === date);
  }

  /** States are judged at the time of the request to the provider: the age of a cached trace is not a loss of signal. */
  private buildLegs(icao24: string, { samples, fetchedAtMs }: TraceSnapshot): Leg[] {
    return traceFlights(samples, fetchedAtMs, this.airports).map((flight) => buildLeg(icao24, flight, this.airports));
  }
}
