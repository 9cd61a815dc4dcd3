import { Injectable } from '@nestjs/common';
import { compact } from 'es-toolkit';
import type { Kysely, Selectable } from 'kysely';
import { DatabaseService } from '../../database/database.service.js';
import type { FollowTable, Tables } from '../../database/tables.js';
import type { Registration } from '../follows-api.schema.js';
import { buildRegistrationRow, type RegistrationRow } from './registration-row.js';

/** The queries of the HTTP routes. Each is confined to the device that owns the given token. */
@Injectable()
export class RegistrationRepository {
  constructor(private readonly database: DatabaseService) {}

  /** Makes the device's stored follows equal to the unexpired ones of `registration`, and returns them. */
  saveRegistration(registration: Registration, isPushEnabled: boolean, nowMs: number): Promise<RegistrationRow[]> {
    const { token, previousToken, follows, activities } = registration;
    return this.database.kysely.transaction().execute(async (transaction) => {
      const deviceId = await upsertDevice(transaction, registration, isPushEnabled, nowMs);
      const storedRows = await lockFollows(transaction, compact([token, previousToken]));
      const rows = follows
        .map((follow) => {
          const activity = activities.find(({ followId }) => followId === follow.id);
          return buildRegistrationRow(
            follow,
            activity,
            storedRows.find(({ id }) => id === follow.id),
            nowMs,
          );
        })
        .filter((row) => row.expires_at.getTime() > nowMs);

      if (previousToken !== null && previousToken !== token) {
        await transaction.deleteFrom('device').where('token', '=', previousToken).execute();
      }
      if (rows.length > 0) await replaceFollows(transaction, deviceId, rows);
      else await transaction.deleteFrom('device').where('id', '=', deviceId).execute();
      return rows;
    });
  }

  async deleteFollow(token: string, id: string): Promise<void> {
    await this.database.kysely
      .deleteFrom('follow')
      .using('device')
      .whereRef('device.id', '=', 'follow.device_id')
      .where('device.token', '=', token)
      .where('follow.id', '=', id)
      .execute();
  }
}

async function upsertDevice(
  database: Kysely<Tables>,
  registration: Registration,
  isPushEnabled: boolean,
  nowMs: number,
): Promise<string> {
  const device = {
    token: registration.token,
    environment: registration.environment,
    push_to_start_token: registration.pushToStartToken,
    palette: registration.palette,
    is_push_enabled: isPushEnabled,
    registered_at: new Date(nowMs),
  };
  const { id } = await database
    .insertInto('device')
    .values(device)
    .onConflict((conflict) => conflict.column('token').doUpdateSet(device))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

function lockFollows(database: Kysely<Tables>, tokens: string[]): Promise<Selectable<FollowTable>[]> {
  return database
    .selectFrom('follow')
    .innerJoin('device', 'device.id', 'follow.device_id')
    .selectAll('follow')
    .where('device.token', 'in', tokens)
    .orderBy('follow.row_id')
    .forUpdate('follow')
    .execute();
}

async function replaceFollows(database: Kysely<Tables>, deviceId: string, rows: RegistrationRow[]): Promise<void> {
  const ids = rows.map(({ id }) => id);
  await database.deleteFrom('follow').where('device_id', '=', deviceId).where('id', 'not in', ids).execute();
  await database
    .insertInto('follow')
    .values(rows.map((row) => ({ ...row, device_id: deviceId })))
    .onConflict((conflict) =>
      conflict.columns(['device_id', 'id']).doUpdateSet(({ ref }) => ({
        kind: ref('excluded.kind'),
        options: ref('excluded.options'),
        subject_key: ref('excluded.subject_key'),
        state: ref('excluded.state'),
        state_updated_at: ref('excluded.state_updated_at'),
        is_finished: ref('excluded.is_finished'),
        expires_at: ref('excluded.expires_at'),
        activity_token: ref('excluded.activity_token'),
        activity_started_at: ref('excluded.activity_started_at'),
        card_signature: ref('excluded.card_signature'),
        card_pushed_at: ref('excluded.card_pushed_at'),
      })),
    )
    .execute();
}
