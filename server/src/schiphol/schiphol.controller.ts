import { Controller, Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { z } from 'zod';
import { ErrorResponses, JsonResponse } from '../common/json-response.decorator.js';
import { type BoardQuery, boardQuerySchema, type SlotFlight, slotFlightSchema } from './schiphol.schema.js';
import { SchipholService } from './schiphol.service.js';

@Controller('schiphol')
export class SchipholController {
  constructor(private readonly schiphol: SchipholService) {}

  @Get('boards')
  @ApiOperation({ summary: 'Upcoming flights in scheduled order, or departed or arrived flights, latest first' })
  @JsonResponse(z.array(slotFlightSchema))
  @ErrorResponses({
    400: 'A parameter is invalid',
    501: 'This server has no credentials for the board',
    503: 'The board has not loaded yet',
  })
  getBoard(@Query({ schema: boardQuerySchema }) query: BoardQuery): Promise<SlotFlight[]> {
    return this.schiphol.listBoard(query);
  }
}
