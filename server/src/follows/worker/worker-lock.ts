import { Injectable } from '@nestjs/common';
import type { PoolClient } from 'pg';
import { DatabaseService } from '../../database/database.service.js';

/** Arbitrary, and the same on every replica. */
const ADVISORY_LOCK_KEY = 7_301_001;

/** Makes PostgreSQL notice within a minute that the holder's machine has gone, which releases the lock. */
const KEEPALIVE_SETTINGS =
  'set tcp_keepalives_idle = 30; set tcp_keepalives_interval = 10; set tcp_keepalives_count = 3';

/** A session-level advisory lock. It lasts as long as its connection, so a replica that dies gives it up. */
@Injectable()
export class WorkerLock {
  private holder: PoolClient | null = null;

  constructor(private readonly database: DatabaseService) {}

  /** Returns whether this process holds the lock, taking it if it is free. */
  async acquire(): Promise<boolean> {
    if (await this.isStillHeld()) return true;

    const client = await this.database.pool.connect();
    try {
      const { rows } = await client.query<{ is_locked: boolean }>('select pg_try_advisory_lock($1) as is_locked', [
        ADVISORY_LOCK_KEY,
      ]);
      if (!rows[0]?.is_locked) {
        client.release();
        return false;
      }
      await client.query(KEEPALIVE_SETTINGS);
      this.holder = client;
      return true;
    } catch (error) {
      client.release(true);
      throw error;
    }
  }

  /** Closes the connection that holds the lock. */
  release(): void {
    this.holder?.release(true);
    this.holder = null;
  }

  private async isStillHeld(): Promise<boolean> {
    try {
      await this.holder?.query('select 1');
    } catch {
      this.release();
    }
    return this.holder !== null;
  }
}
