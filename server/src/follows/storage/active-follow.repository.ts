import { Injectable } from '@nestjs/common';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { DatabaseService } from '../../database/database.service.js';
import type { DeviceTable, FollowTable, Tables } from '../../database/tables.js';
import type { PushEnvironment } from '../../push/push-sender.js';
import type { FollowKind, FollowState } from '../follow.schema.js';

/** A larger page outlives the young generation of the heap, which raises the resident memory. */
const PAGE_SIZE = 200;
/** Spares a device whose registration commits while the cleanup runs. */
const EMPTY_DEVICE_GRACE_MS = minutesToMilliseconds(1);

interface FollowFilter {
  kind: FollowKind;
  environments: PushEnvironment[];
}

export type ActiveFollowRow = Omit<Selectable<FollowTable>, 'id' | 'kind' | 'is_finished' | 'expires_at'> &
  Pick<DeviceTable, 'token' | 'environment' | 'push_to_start_token' | 'palette'>;

export interface StateUpdate {
  rowId: string;
  /** The update applies only if the stored state still has this time. */
  expectedUpdatedAt: string | null;
  state: FollowState;
  subjectKey: string;
  isFinished: boolean;
}

export interface ActivityUpdate {
  rowId: string;
  /** The update applies only if the stored activity still has this token. */
  expectedToken: string;
  token: string | null;
  startedAt: Date;
  signature: string | null;
}

/** The worker's queries. Each write covers a whole page of follows in one statement. */
@Injectable()
export class ActiveFollowRepository {
  constructor(private readonly database: DatabaseService) {}

  async deleteExpired(nowMs: number): Promise<void> {
    const { kysely } = this.database;
    await kysely.deleteFrom('follow').where('expires_at', '<=', new Date(nowMs)).execute();
    await kysely
      .deleteFrom('device')
      .where('registered_at', '<', new Date(nowMs - EMPTY_DEVICE_GRACE_MS))
      .where(({ not, exists, selectFrom }) =>
        not(exists(selectFrom('follow').select('row_id').whereRef('device_id', '=', 'device.id'))),
      )
      .execute();
  }

  async listSubjectKeys(filter: FollowFilter): Promise<string[]> {
    const rows = await this.selectActive(filter).select('subject_key').distinct().execute();
    return rows.map((row) => row.subject_key);
  }

  async *readPages(filter: FollowFilter): AsyncGenerator<ActiveFollowRow[]> {
    let lastRowId: string | undefined = '0';
    while (lastRowId !== undefined) {
      const rows: ActiveFollowRow[] = await this.selectActive(filter)
        .select(['row_id', 'device_id', 'options', 'subject_key', 'state', 'state_updated_at'])
        .select(['activity_token', 'activity_started_at', 'card_signature', 'card_pushed_at'])
        .select(['token', 'environment', 'push_to_start_token', 'palette'])
        .where('row_id', '>', lastRowId)
        .orderBy('row_id')
        .limit(PAGE_SIZE)
        .execute();
      yield rows;
      lastRowId = rows[PAGE_SIZE - 1]?.row_id;
    }
  }

  /** Returns the ids of the rows that were updated. The others were changed or deleted since they were read. */
  async saveStates(updates: StateUpdate[]): Promise<Set<string>> {
    if (updates.length === 0) return new Set();
    const { rows } = await sql<{ row_id: string }>`
      update follow
      set state = new.value, state_updated_at = new."updatedAt", subject_key = new."subjectKey", is_finished = new."isFinished"
      from json_to_recordset(${JSON.stringify(updates.map(({ state, ...update }) => ({ ...update, ...state })))}) as new (
        "rowId" bigint, "expectedUpdatedAt" timestamptz, value text, "updatedAt" timestamptz, "subjectKey" text, "isFinished" boolean
      )
      where follow.row_id = new."rowId" and follow.state_updated_at is not distinct from new."expectedUpdatedAt"
      returning follow.row_id
    `.execute(this.database.kysely);
    return new Set(rows.map((row) => row.row_id));
  }

  async saveActivities(updates: ActivityUpdate[], nowMs: number): Promise<void> {
    if (updates.length === 0) return;
    await sql`
      update follow
      set activity_token = new.token, activity_started_at = new."startedAt",
        card_signature = new.signature, card_pushed_at = ${new Date(nowMs)}
      from json_to_recordset(${JSON.stringify(updates)}) as new (
        "rowId" bigint, "expectedToken" text, token text, "startedAt" timestamptz, signature text
      )
      where follow.row_id = new."rowId" and follow.activity_token = new."expectedToken"
    `.execute(this.database.kysely);
  }

  /** Keeps the device if it has registered again after `deadSinceMs`. */
  async deleteDevice(deviceId: string, deadSinceMs: number): Promise<void> {
    await this.database.kysely
      .deleteFrom('device')
      .where('id', '=', deviceId)
      .where('registered_at', '<=', new Date(deadSinceMs))
      .execute();
  }

  async deletePushToStartToken(deviceId: string, token: string): Promise<void> {
    await this.database.kysely
      .updateTable('device')
      .set({ push_to_start_token: null })
      .where('id', '=', deviceId)
      .where('push_to_start_token', '=', token)
      .execute();
  }

  /** A finished follow stays active until its Live Activity has been ended. */
  private selectActive({ kind, environments }: FollowFilter): SelectQueryBuilder<Tables, 'follow' | 'device', object> {
    return this.database.kysely
      .selectFrom('follow')
      .innerJoin('device', 'device.id', 'follow.device_id')
      .where('kind', '=', kind)
      .where('is_push_enabled', '=', true)
      .where('environment', 'in', environments)
      .where((eb) => eb('is_finished', '=', false).or('activity_token', 'is not', null));
  }
}
