import { Module } from '@nestjs/common';
import { AirportsService } from './airports.service.js';

@Module({ providers: [AirportsService], exports: [AirportsService] })
export class AirportsModule {}
