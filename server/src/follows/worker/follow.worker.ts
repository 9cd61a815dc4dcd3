import {
  type BeforeApplicationShutdown,
  Inject,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import type { ConfigType } from '@nestjs/config';
import { logUnexpectedError } from '../../common/logging.js';
import { DatabaseService } from '../../database/database.service.js';
import { type PushEnvironment, PushSender } from '../../push/push-sender.js';
import type { FollowKind } from '../follow.schema.js';
import type { Observation } from '../observation/observation.js';
import { SubjectObserver } from '../observation/subject-observer.js';
import { ActiveFollowRepository, type ActiveFollowRow } from '../storage/active-follow.repository.js';
import { PageProcessor } from './page-processor.js';
import { WorkerLock } from './worker-lock.js';
import { workerConfig } from './worker.config.js';

/** Slots come first, because their pushes are due at the start of the minute. */
const KINDS: FollowKind[] = ['slot', 'flight', 'airport'];
const ENVIRONMENTS: PushEnvironment[] = ['production', 'sandbox'];
/** A timer can fire slightly early, which would put a cycle just before the minute. */
const TIMER_MARGIN_MS = 20;
/** One page is evaluated while the others wait for PostgreSQL or APNs. */
const MAX_CONCURRENT_PAGES = 3;

/** Evaluates every stored follow once per cycle, on the one replica that holds the lock. */
@Injectable()
export class FollowWorker implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly logger = new Logger(FollowWorker.name);
  private lastCycle = Promise.resolve();
  private timer: NodeJS.Timeout | undefined;
  private isStopping = false;

  constructor(
    @Inject(workerConfig.KEY) private readonly config: ConfigType<typeof workerConfig>,
    private readonly database: DatabaseService,
    private readonly lock: WorkerLock,
    private readonly repository: ActiveFollowRepository,
    private readonly observer: SubjectObserver,
    private readonly pageProcessor: PageProcessor,
    private readonly pushSender: PushSender,
  ) {}

  onApplicationBootstrap(): void {
    this.scheduleCycle();
  }

  /** Finishes the pages in progress, so that what was sent is also recorded. */
  async beforeApplicationShutdown(): Promise<void> {
    this.isStopping = true;
    clearTimeout(this.timer);
    await this.lastCycle;
    this.lock.release();
  }

  /** Runs a cycle after the one in progress, if any. Never rejects: the next cycle repeats what this one left. */
  runCycle(): Promise<void> {
    this.lastCycle = this.lastCycle
      .then(() => this.processFollows())
      .catch((error: unknown) => logUnexpectedError(this.logger, 'Follow cycle failed', error));
    return this.lastCycle;
  }

  /** Cycles start on multiples of the interval. TOBTs are whole minutes, so a card turns red and late on time. */
  private scheduleCycle(): void {
    if (this.isStopping) return;
    const { cycleIntervalMs } = this.config;
    const delayMs = cycleIntervalMs - (Date.now() % cycleIntervalMs) + TIMER_MARGIN_MS;
    this.timer = setTimeout(() => this.runCycle().then(() => this.scheduleCycle()), delayMs);
  }

  private async processFollows(): Promise<void> {
    if (this.isStopping || !this.database.isReady || !(await this.lock.acquire())) return;
    await this.repository.deleteExpired(Date.now());

    const environments = ENVIRONMENTS.filter((environment) => this.pushSender.isEnabled(environment));
    if (environments.length === 0) return;
    for (const kind of KINDS) {
      const subjectKeys = await this.repository.listSubjectKeys({ kind, environments });
      if (subjectKeys.length === 0) continue;
      const observations = await this.observer.observe(subjectKeys, { priority: 'worker' });
      await this.processPages(this.repository.readPages({ kind, environments }), observations);
      if (this.isStopping) return;
    }
  }

  private async processPages(
    pages: AsyncIterable<ActiveFollowRow[]>,
    observations: Map<string, Observation>,
  ): Promise<void> {
    const pagesInProgress: Promise<void>[] = [];
    try {
      for await (const rows of pages) {
        if (pagesInProgress.length === MAX_CONCURRENT_PAGES) await pagesInProgress.shift();
        if (this.isStopping) return;
        pagesInProgress.push(
          this.pageProcessor
            .process(rows, observations)
            .catch((error: unknown) => logUnexpectedError(this.logger, 'A page of follows failed', error)),
        );
      }
    } finally {
      await Promise.all(pagesInProgress);
    }
  }
}
