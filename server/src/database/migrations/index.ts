import type { Migration } from 'kysely/migration';

/** Applied in the order of their keys. */
export const MIGRATIONS: Record<string, Migration> = {};
