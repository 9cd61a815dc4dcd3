const DEFAULT_DATABASE_URL = 'postgres://rampside:rampside@127.0.0.1:5432/rampside';

/** The PostgreSQL address of the dev entry and the tests. */
export const DEV_DATABASE_URL = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
