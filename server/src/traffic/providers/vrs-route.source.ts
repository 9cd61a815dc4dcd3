import { HttpStatus } from '@nestjs/common';
import { z } from 'zod';
import { parseJsonBody, UpstreamClient } from '../../upstream/upstream-client.js';
import type { RouteAirport } from '../traffic.schema.js';
import type { RouteSource } from '../traffic.sources.js';
import { latitudeSchema, longitudeSchema, toLenient } from './readsb-fields.js';

const MAX_BODY_BYTES = 64 * 1024;
/** The route request follows the position request, and both must fit in the app's timeout. */
const MAX_TIMEOUT_MS = 1800;

const textSchema = z.string().min(1).max(200);
const stopSchema = z
  .object({
    icao: textSchema,
    iata: toLenient(textSchema),
    name: textSchema,
    location: toLenient(textSchema),
    lat: latitudeSchema,
    lon: longitudeSchema,
  })
  .transform(({ location, ...stop }): RouteAirport => ({ ...stop, city: location }));
const routeSchema = z.object({ _airports: z.array(toLenient(stopSchema)) });

/** Reads the route files of the Virtual Radar Server standing data. */
export class VrsRouteSource implements RouteSource {
  private readonly client: UpstreamClient;

  constructor(
    private readonly baseUrl: string,
    timeoutMs: number,
  ) {
    this.client = new UpstreamClient({ timeoutMs: Math.min(timeoutMs, MAX_TIMEOUT_MS), maxBytes: MAX_BODY_BYTES });
  }

  async fetchStops(callsign: string): Promise<RouteAirport[]> {
    const url = `${this.baseUrl}/routes/${callsign.slice(0, 2)}/${callsign}.json`;
    const response = await this.client.fetchResponse(url, { allowedStatuses: [HttpStatus.NOT_FOUND] });
    if (response.status === HttpStatus.NOT_FOUND) return [];

    const stops = parseJsonBody(response, routeSchema)._airports;
    // Leaving out an unreadable stop would join its neighbours into a stage that is not flown.
    return stops.every((stop) => stop !== null) ? stops : [];
  }
}
