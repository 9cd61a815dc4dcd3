import { Injectable } from '@nestjs/common';
import { AirportsService } from '../airports/airports.service.js';
import { WeatherService } from '../weather/weather.service.js';
import { MAX_TERMINAL_ALTITUDE_FT } from './geometry/airport-proximity.js';
import { toSample } from './position-format.js';
import type { AircraftPosition } from './traffic.schema.js';
import type { TraceSample } from './traffic.sources.js';

const MAX_STATION_DISTANCE_NM = 30;

@Injectable()
export class AltimetryService {
  constructor(
    private readonly airports: AirportsService,
    private readonly weather: WeatherService,
  ) {}

  /** Converts a live position into a sample that carries the QNH of the nearest current METAR. */
  createSample(position: AircraftPosition): TraceSample {
    const sample = toSample(position);
    if (sample.altFt === null || sample.altFt > MAX_TERMINAL_ALTITUDE_FT) return sample;

    for (const { airport } of this.airports.findWithin(sample, MAX_STATION_DISTANCE_NM)) {
      const qnhHpa = this.weather.findQnhHpa(airport.icao);
      if (qnhHpa !== null) return { ...sample, qnhHpa };
    }
    return sample;
  }
}
