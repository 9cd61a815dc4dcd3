import { Injectable } from '@nestjs/common';
import { toSample } from './position-format.js';
import type { AircraftPosition } from './traffic.schema.js';
import type { TraceSample } from './traffic.sources.js';

@Injectable()
export class AltimetryService {
  createSample(position: AircraftPosition): TraceSample {
    return toSample(position);
  }
}
