import type { Migration } from 'kysely/migration';
import * as createFollows from './001-create-follows.js';

/** Applied in the order of their keys. */
export const MIGRATIONS: Record<string, Migration> = { '001-create-follows': createFollows };
