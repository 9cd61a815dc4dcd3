import { Body, Controller, Get, HttpCode, HttpStatus, Param, Post, Put } from '@nestjs/common';
import { z } from 'zod';
import { ScenarioRegistry } from './scenario.registry.js';

@Controller('dev/scenario')
export class ScenarioController {
  constructor(private readonly registry: ScenarioRegistry) {}

  @Post('reset')
  @HttpCode(HttpStatus.NO_CONTENT)
  reset(): Promise<void> {
    return this.registry.reset();
  }

  @Get('feeds')
  listFeeds(): { feed: string; isFailing: boolean }[] {
    return this.registry.listFeeds();
  }

  @Put('feeds/:feed')
  @HttpCode(HttpStatus.NO_CONTENT)
  setFeedFailing(
    @Param('feed') feed: string,
    @Body('isFailing', { schema: z.boolean() }) isFailing: boolean,
  ): Promise<void> {
    return this.registry.setFeedFailing(feed, isFailing);
  }
}
