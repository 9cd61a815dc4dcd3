import { Injectable } from '@nestjs/common';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import {
  buildActivityEnd,
  buildActivityStart,
  buildActivityUpdate,
  type PushContent,
} from '../../push/push-content.js';
import { type PushResult, PushSender } from '../../push/push-sender.js';
import { getCardSignature } from '../cards/card-signature.js';
import type { FollowCard } from '../cards/card.schema.js';
import type { Evaluation } from '../evaluate-follow.js';
import {
  ActiveFollowRepository,
  type ActiveFollowRow,
  type ActivityUpdate,
} from '../storage/active-follow.repository.js';

/** iOS ends a Live Activity after 8 hours. */
const RESTART_AGE_MS = hoursToMilliseconds(8) - minutesToMilliseconds(10);
/** Just under three cycles, so that timer jitter does not make it four. */
const REFRESH_INTERVAL_MS = minutesToMilliseconds(2.5);
const FINAL_CARD_DISPLAY_MS = minutesToMilliseconds(30);

/** Keeps the Live Activity of one follow current. */
@Injectable()
export class ActivityPusher {
  constructor(
    private readonly repository: ActiveFollowRepository,
    private readonly pushSender: PushSender,
  ) {}

  /** Returns what to record of the activity, or null if nothing was due or the push has to be sent again. */
  async push(row: ActiveFollowRow, evaluation: Evaluation, nowMs: number): Promise<ActivityUpdate | null> {
    const { card, isEnded } = evaluation;
    const { activity_token: token, activity_started_at: startedAt } = row;
    if (!card || token === null || startedAt === null) return null;
    const update = { rowId: row.row_id, expectedToken: token, token, startedAt, signature: getCardSignature(card) };

    const isRestartDue = !isEnded && nowMs - startedAt.getTime() >= RESTART_AGE_MS;
    if (isRestartDue && (await this.startActivity(row, card, nowMs))) {
      await this.send(row, token, buildActivityEnd(card, nowMs, nowMs));
      return { ...update, token: null, startedAt: new Date(nowMs) };
    }

    const isUrgent = update.signature !== row.card_signature || evaluation.notification !== null;
    const isRefreshDue = nowMs - (row.card_pushed_at?.getTime() ?? 0) >= REFRESH_INTERVAL_MS;
    if (!isEnded && !isUrgent && !isRefreshDue) return null;

    const content = isEnded
      ? buildActivityEnd(card, nowMs + FINAL_CARD_DISPLAY_MS, nowMs)
      : buildActivityUpdate(card, isUrgent ? 10 : 5, nowMs);
    const { outcome } = await this.send(row, token, content);
    if (outcome === 'retry') return null;
    return isEnded || outcome === 'deadToken' ? { ...update, token: null } : update;
  }

  /** iOS wakes the app for the new activity, and the app registers its token. */
  private async startActivity(row: ActiveFollowRow, card: FollowCard, nowMs: number): Promise<boolean> {
    const token = row.push_to_start_token;
    if (token === null) return false;
    const alert = { title: `Still following ${card.props.title}`, body: card.props.statusLabel };
    const { outcome } = await this.send(row, token, buildActivityStart(card, alert, nowMs));
    if (outcome === 'deadToken') await this.repository.deletePushToStartToken(row.device_id, token);
    return outcome === 'sent';
  }

  private send({ environment }: ActiveFollowRow, token: string, content: PushContent): Promise<PushResult> {
    return this.pushSender.send({ ...content, token, environment });
  }
}
