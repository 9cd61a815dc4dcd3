import { Module } from '@nestjs/common';
import { AirportsModule } from '../airports/airports.module.js';
import { BoardService } from './board/board.service.js';
import { SchipholController } from './schiphol.controller.js';
import { SchipholService } from './schiphol.service.js';
import { SlotTimeService } from './slots/slot-time.service.js';

@Module({
  imports: [AirportsModule],
  controllers: [SchipholController],
  providers: [BoardService, SlotTimeService, SchipholService],
  exports: [BoardService, SlotTimeService, SchipholService],
})
export class SchipholModule {}
