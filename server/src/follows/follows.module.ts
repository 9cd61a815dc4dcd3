import { Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { AirportsModule } from '../airports/airports.module.js';
import { DatabaseModule } from '../database/database.module.js';
import { SchipholModule } from '../schiphol/schiphol.module.js';
import { TrafficModule } from '../traffic/traffic.module.js';
import { WeatherModule } from '../weather/weather.module.js';
import { FollowsController } from './follows.controller.js';
import { FollowsService } from './follows.service.js';
import { BoardMatcher } from './observation/board-matcher.js';
import { FlightObserver } from './observation/flight-observer.js';
import { SubjectObserver } from './observation/subject-observer.js';
import { ActiveFollowRepository } from './storage/active-follow.repository.js';
import { RegistrationRepository } from './storage/registration.repository.js';
import { ActivityPusher } from './worker/activity-pusher.js';
import { FollowWorker } from './worker/follow.worker.js';
import { PageProcessor } from './worker/page-processor.js';
import { WorkerLock } from './worker/worker-lock.js';
import { workerConfig } from './worker/worker.config.js';

@Module({
  imports: [
    ConfigModule.forFeature(workerConfig),
    AirportsModule,
    DatabaseModule,
    SchipholModule,
    TrafficModule,
    WeatherModule,
  ],
  controllers: [FollowsController],
  providers: [
    FollowsService,
    RegistrationRepository,
    SubjectObserver,
    FlightObserver,
    BoardMatcher,
    FollowWorker,
    WorkerLock,
    ActiveFollowRepository,
    PageProcessor,
    ActivityPusher,
  ],
  exports: [FollowWorker],
})
export class FollowsModule {}
