import { Injectable, Logger } from '@nestjs/common';
import { compact } from 'es-toolkit';
import { logUnexpectedError } from '../../common/logging.js';
import { buildAlert } from '../../push/push-content.js';
import { PushSender } from '../../push/push-sender.js';
import { evaluateFollow, type Evaluation } from '../evaluate-follow.js';
import type { Follow } from '../follow.schema.js';
import type { Observation } from '../observation/observation.js';
import { ActiveFollowRepository, type ActiveFollowRow, type StateUpdate } from '../storage/active-follow.repository.js';
import { readState } from '../storage/registration-row.js';
import { ActivityPusher } from './activity-pusher.js';

interface EvaluatedRow {
  row: ActiveFollowRow;
  evaluation: Evaluation;
  /** Null when the stored state is still current. */
  stateUpdate: StateUpdate | null;
}

/**
 * Evaluates and delivers one page of follows. A notification is stored as pending before it is sent and cleared
 * afterwards, so a failed send or a dead process leaves it for the next cycle.
 */
@Injectable()
export class PageProcessor {
  private readonly logger = new Logger(PageProcessor.name);

  constructor(
    private readonly repository: ActiveFollowRepository,
    private readonly pushSender: PushSender,
    private readonly activityPusher: ActivityPusher,
  ) {}

  async process(rows: ActiveFollowRow[], observations: Map<string, Observation>): Promise<void> {
    const nowMs = Date.now();
    const evaluatedRows = compact(rows.map((row) => this.evaluateRow(row, observations.get(row.subject_key), nowMs)));
    const savedRowIds = await this.repository.saveStates(compact(evaluatedRows.map(({ stateUpdate }) => stateUpdate)));
    const currentRows = evaluatedRows.filter(({ row, stateUpdate }) => !stateUpdate || savedRowIds.has(row.row_id));

    const deliveries = await Promise.all(currentRows.map((evaluatedRow) => this.sendNotification(evaluatedRow, nowMs)));
    await this.repository.saveStates(compact(deliveries));

    const activityUpdates = await Promise.all(
      currentRows.map(({ row, evaluation }) => this.activityPusher.push(row, evaluation, nowMs)),
    );
    await this.repository.saveActivities(compact(activityUpdates), nowMs);
  }

  /** `observation` is missing for a follow that was registered during this cycle. */
  private evaluateRow(row: ActiveFollowRow, observation: Observation | undefined, nowMs: number): EvaluatedRow | null {
    if (!observation) return null;
    try {
      const storedState = readState(row);
      const follow = { ...(JSON.parse(row.options) as Follow), state: storedState };
      const evaluation = evaluateFollow(follow, observation, { nowMs, palette: row.palette });
      const stateUpdate = {
        rowId: row.row_id,
        expectedUpdatedAt: storedState?.updatedAt ?? null,
        state: evaluation.pendingState,
        subjectKey: evaluation.subjectKey,
        isFinished: evaluation.isEnded && !evaluation.notification,
      };
      return { row, evaluation, stateUpdate: evaluation.pendingState === storedState ? null : stateUpdate };
    } catch (error) {
      logUnexpectedError(this.logger, 'A follow could not be evaluated', error);
      return null;
    }
  }

  /** Returns the update that clears the pending notification, or null if there is none or it has to be sent again. */
  private async sendNotification({ row, evaluation }: EvaluatedRow, nowMs: number): Promise<StateUpdate | null> {
    const { notification, pendingState, state, subjectKey, isEnded } = evaluation;
    if (!notification) return null;

    const content = buildAlert(
      { ...notification, threadId: notification.followId, data: { notification, state } },
      nowMs,
    );
    const result = await this.pushSender.send({ ...content, token: row.token, environment: row.environment });
    if (result.outcome === 'deadToken') await this.repository.deleteDevice(row.device_id, result.sinceMs);
    if (result.outcome === 'deadToken' || result.outcome === 'retry') return null;
    return { rowId: row.row_id, expectedUpdatedAt: pendingState.updatedAt, state, subjectKey, isFinished: isEnded };
  }
}
