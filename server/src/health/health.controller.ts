import { Controller, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { JsonResponse } from '../common/json-response.decorator.js';
import { HealthRegistry } from './health.registry.js';
import { type Health, healthSchema } from './health.schema.js';

@Controller('health')
export class HealthController {
  constructor(private readonly registry: HealthRegistry) {}

  @Get()
  @ApiOperation({ summary: 'State and age of each feed and of the database; 200 even while they fail' })
  @JsonResponse(healthSchema)
  getHealth(): Health {
    return this.registry.getHealth();
  }
}
