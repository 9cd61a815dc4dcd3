import { Inject, Injectable, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import type { ConfigType } from '@nestjs/config';
import { noop } from 'es-toolkit';
import { Kysely, PostgresDialect, sql } from 'kysely';
import { Migrator } from 'kysely/migration';
import pg from 'pg';
import type { HealthMonitor } from '../health/health-monitor.js';
import { HealthRegistry } from '../health/health.registry.js';
import { databaseConfig } from './database.config.js';
import { MIGRATIONS } from './migrations/index.js';
import type { Tables } from './tables.js';

const CONNECT_TIMEOUT_MS = 2000;
const QUERY_TIMEOUT_MS = 20_000;
const CHECK_INTERVAL_MS = 2000;

/** The PostgreSQL connection. The server runs without it, and migrates the schema as soon as it is reachable. */
@Injectable()
export class DatabaseService implements OnModuleInit, OnApplicationShutdown {
  readonly pool: pg.Pool;
  readonly kysely: Kysely<Tables>;
  private readonly monitor: HealthMonitor;
  private checkTimer: NodeJS.Timeout | undefined;

  constructor(
    @Inject(databaseConfig.KEY) private readonly config: ConfigType<typeof databaseConfig>,
    healthRegistry: HealthRegistry,
  ) {
    this.monitor = healthRegistry.registerDatabase(config.url !== null);
    this.pool = new pg.Pool({
      connectionString: config.url ?? undefined,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
      keepAlive: true,
    });
    // A lost connection also fails its queries and the next check. Without listeners, the event ends the process.
    this.pool.on('error', noop);
    this.pool.on('connect', (client) => client.on('error', noop));
    this.kysely = new Kysely({ dialect: new PostgresDialect({ pool: this.pool }) });
  }

  /** Whether the latest check reached a migrated database. Query only while this is true. */
  get isReady(): boolean {
    return this.monitor.getHealth().state === 'ok';
  }

  async onModuleInit(): Promise<void> {
    if (this.config.url !== null) await this.checkConnection();
  }

  async onApplicationShutdown(): Promise<void> {
    clearTimeout(this.checkTimer);
    await this.pool.end();
  }

  private async checkConnection(): Promise<void> {
    try {
      await (this.isReady ? sql`select 1`.execute(this.kysely) : this.applyMigrations());
      this.monitor.reportSuccess();
    } catch (error) {
      if (this.pool.ending) return;
      this.monitor.reportFailure(
        `${describeError(error)}. Start PostgreSQL, and check that DATABASE_URL names an existing user and database. ` +
          'Everything but follow registration works meanwhile.',
      );
    }
    if (!this.pool.ending) this.checkTimer = setTimeout(() => this.checkConnection(), CHECK_INTERVAL_MS);
  }

  private async applyMigrations(): Promise<void> {
    const migrator = new Migrator({ db: this.kysely, provider: { getMigrations: async () => MIGRATIONS } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  }
}

function describeError(error: unknown): string {
  return error instanceof pg.DatabaseError ? error.message : 'no connection';
}
