import { maxBy } from 'es-toolkit';
import type { Selectable } from 'kysely';
import type { FollowTable } from '../../database/tables.js';
import { decodeState } from '../evaluation-state.js';
import type { Follow, FollowState } from '../follow.schema.js';
import type { Registration } from '../follows-api.schema.js';
import { getSubjectKey } from '../observation/subject.js';
import { getExpiryMs } from '../rules/expiry.rule.js';

type StoredRow = Selectable<FollowTable>;
type Activity = Registration['activities'][number];
type ActivityColumns = Pick<StoredRow, 'activity_token' | 'activity_started_at' | 'card_signature' | 'card_pushed_at'>;
export type RegistrationRow = Omit<StoredRow, 'row_id' | 'device_id'>;

export function readState(row: Pick<StoredRow, 'state' | 'state_updated_at'>): FollowState | null {
  if (row.state === null || row.state_updated_at === null) return null;
  return { updatedAt: row.state_updated_at.toISOString(), value: row.state };
}

/** Merges a follow that the app has sent with its stored row. The options are the app's; the newer state wins. */
export function buildRegistrationRow(
  follow: Follow,
  activity: Activity | undefined,
  stored: StoredRow | undefined,
  nowMs: number,
): RegistrationRow {
  const { state: sentState, ...options } = follow;
  const states = [stored ? readState(stored) : null, sentState].filter((state) => state !== null);
  const state = maxBy(states, ({ updatedAt }) => Date.parse(updatedAt)) ?? null;
  const decodedState = decodeState(state);
  return {
    id: follow.id,
    kind: follow.kind,
    options: JSON.stringify(options),
    subject_key: getSubjectKey(follow, decodedState),
    // Storing the decoded form keeps text that PostgreSQL rejects, and unknown fields, out of the table.
    state: state && JSON.stringify(decodedState),
    state_updated_at: state && new Date(state.updatedAt),
    is_finished: decodedState.isEnded && decodedState.undeliveredEvents.length === 0,
    expires_at: new Date(getExpiryMs(follow, nowMs)),
    ...mergeActivity(follow.showCard ? activity : undefined, stored),
  };
}

function mergeActivity(activity: Activity | undefined, stored: StoredRow | undefined): ActivityColumns {
  if (!activity) {
    return {
      activity_token: null,
      activity_started_at: stored?.activity_started_at ?? null,
      card_signature: null,
      card_pushed_at: null,
    };
  }
  const startedAt = new Date(activity.startedAt);
  const isReplacedByPush = stored?.activity_started_at && stored.activity_started_at > startedAt;
  if (stored && (isReplacedByPush || stored.activity_token === activity.token)) {
    const { activity_token, activity_started_at, card_signature, card_pushed_at } = stored;
    return { activity_token, activity_started_at, card_signature, card_pushed_at };
  }
  return { activity_token: activity.token, activity_started_at: startedAt, card_signature: null, card_pushed_at: null };
}
