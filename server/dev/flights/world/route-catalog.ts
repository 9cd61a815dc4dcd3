import { Injectable } from '@nestjs/common';
import type { Airport } from '../../../src/airports/airport.js';
import { AirportsService } from '../../../src/airports/airports.service.js';
import { getRunwaysInUse } from '../../weather/simulated-conditions.js';
import type { AirportRunway } from './flight-path.js';
import type { Route } from './simulated-flight.js';
import { buildTrajectory } from './trajectory.js';

/** Builds each route once, between the runways that the simulated weather has in use. */
@Injectable()
export class RouteCatalog {
  private readonly routesByKey = new Map<string, Route>();

  constructor(private readonly airports: AirportsService) {}

  /** `variantIndex`, from 0 to 2, selects the runways, the stands and the cruise level. */
  getRoute(originIata: string, destinationIata: string, variantIndex = 0): Route {
    const key = `${originIata} ${destinationIata} ${variantIndex}`;
    const route = this.routesByKey.get(key) ?? this.buildRoute(originIata, destinationIata, variantIndex);
    this.routesByKey.set(key, route);
    return route;
  }

  /** Returns `route` with a trajectory that ends at Brussels. */
  getDivertedRoute(route: Route): Route {
    return { ...route, trajectory: this.getRoute(route.origin.iata ?? '', 'BRU').trajectory };
  }

  private buildRoute(originIata: string, destinationIata: string, variantIndex: number): Route {
    const departure = selectRunway(this.getAirport(originIata), 'departure', variantIndex);
    const arrival = selectRunway(this.getAirport(destinationIata), 'arrival', variantIndex);
    return {
      origin: departure.airport,
      destination: arrival.airport,
      departureRunway: departure.runway.ident,
      trajectory: buildTrajectory(departure, arrival, variantIndex),
    };
  }

  private getAirport(iata: string): Airport {
    const airport = this.airports.findByIata(iata);
    if (!airport) throw new RangeError(`iata ${iata} is not in the airport table`);
    return airport;
  }
}

function selectRunway(airport: Airport, role: 'departure' | 'arrival', variantIndex: number): AirportRunway {
  const idents = getRunwaysInUse(airport)[role];
  const ident = idents[variantIndex % idents.length];
  const runway = airport.runways.flatMap(({ ends }) => ends).find((end) => end.ident === ident);
  if (!runway) throw new RangeError(`${airport.icao} has no ${role} runway in use`);
  return { airport, runway };
}
