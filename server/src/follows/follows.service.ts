import { Injectable, Logger, ServiceUnavailableException } from '@nestjs/common';
import { uniq } from 'es-toolkit';
import { logUnexpectedError } from '../common/logging.js';
import { DatabaseService } from '../database/database.service.js';
import { PushSender } from '../push/push-sender.js';
import type { Requester } from '../traffic/repositories/adsb.gateway.js';
import { evaluateFollow } from './evaluate-follow.js';
import { decodeState } from './evaluation-state.js';
import type { Registration, RegistrationResult, StatusRequest, StatusResult } from './follows-api.schema.js';
import { SubjectObserver } from './observation/subject-observer.js';
import { getSubjectKey } from './observation/subject.js';
import { readState } from './storage/registration-row.js';
import { RegistrationRepository } from './storage/registration.repository.js';

const UNAVAILABLE_MESSAGE = 'Follows cannot be stored while the database is unavailable';

@Injectable()
export class FollowsService {
  private readonly logger = new Logger(FollowsService.name);

  constructor(
    private readonly database: DatabaseService,
    private readonly repository: RegistrationRepository,
    private readonly observer: SubjectObserver,
    private readonly pushSender: PushSender,
  ) {}

  async register(registration: Registration): Promise<RegistrationResult> {
    const pushEnabled = this.pushSender.isEnabled(registration.environment);
    const rows = await this.runQuery(() => this.repository.saveRegistration(registration, pushEnabled, Date.now()));
    return {
      pushEnabled,
      follows: rows.map((row) => ({ id: row.id, state: readState(row), expiresAt: row.expires_at.toISOString() })),
    };
  }

  unregister(token: string, id: string): Promise<void> {
    return this.runQuery(() => this.repository.deleteFollow(token, id));
  }

  async getStatus({ palette, follows }: StatusRequest, requester: Requester): Promise<StatusResult> {
    const entries = follows.map((follow) => ({ follow, subjectKey: getSubjectKey(follow, decodeState(follow.state)) }));
    const observations = await this.observer.observe(uniq(entries.map(({ subjectKey }) => subjectKey)), requester);
    const context = { nowMs: Date.now(), palette };

    return {
      follows: entries.map(({ follow, subjectKey }) => {
        const observation = observations.get(subjectKey);
        if (!observation) throw new Error(`observations has no entry for subjectKey ${subjectKey}`);
        const { card, notification, state, isEnded, aircraft, nextCheckAtMs } = evaluateFollow(
          follow,
          observation,
          context,
        );
        return {
          id: follow.id,
          card,
          notification,
          state,
          isEnded,
          aircraft,
          nextCheckAt: new Date(nextCheckAtMs).toISOString(),
        };
      }),
    };
  }

  private async runQuery<Result>(query: () => Promise<Result>): Promise<Result> {
    if (!this.database.isReady) throw new ServiceUnavailableException(UNAVAILABLE_MESSAGE);
    try {
      return await query();
    } catch (error) {
      logUnexpectedError(this.logger, 'A follow query failed', error);
      throw new ServiceUnavailableException(UNAVAILABLE_MESSAGE);
    }
  }
}
