import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await database.schema
    .createTable('device')
    .addColumn('id', 'bigint', (column) => column.generatedAlwaysAsIdentity().primaryKey())
    .addColumn('token', 'text', (column) => column.notNull().unique())
    .addColumn('environment', 'text', (column) => column.notNull())
    .addColumn('push_to_start_token', 'text')
    .addColumn('palette', 'text', (column) => column.notNull())
    .addColumn('is_push_enabled', 'boolean', (column) => column.notNull())
    .addColumn('registered_at', 'timestamptz', (column) => column.notNull())
    .execute();

  await database.schema
    .createTable('follow')
    .addColumn('row_id', 'bigint', (column) => column.generatedAlwaysAsIdentity().primaryKey())
    .addColumn('device_id', 'bigint', (column) => column.notNull().references('device.id').onDelete('cascade'))
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('kind', 'text', (column) => column.notNull())
    .addColumn('options', 'text', (column) => column.notNull())
    .addColumn('subject_key', 'text', (column) => column.notNull())
    .addColumn('state', 'text')
    .addColumn('state_updated_at', 'timestamptz')
    .addColumn('is_finished', 'boolean', (column) => column.notNull())
    .addColumn('expires_at', 'timestamptz', (column) => column.notNull())
    .addColumn('activity_token', 'text')
    .addColumn('activity_started_at', 'timestamptz')
    .addColumn('card_signature', 'text')
    .addColumn('card_pushed_at', 'timestamptz')
    .addUniqueConstraint('follow_device_id_id_key', ['device_id', 'id'])
    // Every cycle rewrites most rows. Free space in each page lets it do so without index writes.
    .modifyEnd(sql`with (fillfactor = 50)`)
    .execute();
}

export async function down(database: Kysely<unknown>): Promise<void> {
  await database.schema.dropTable('follow').execute();
  await database.schema.dropTable('device').execute();
}
