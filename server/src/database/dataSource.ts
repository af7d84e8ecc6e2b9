import pg from 'pg';
import { DataSource } from 'typeorm';
import type { Config } from '../config';
import { MIGRATIONS } from '../migrations';
import { StartupError } from '../startup';
import { ENTITIES } from './entities';

export const CONNECT_TIMEOUT_MS = 10_000;

const CONNECTION_OPTIONS = {
  // A process that hangs inside a transaction keeps its household's lock. PostgreSQL ends that session,
  // and until then the waiting writes fail instead of occupying every pooled connection.
  idle_in_transaction_session_timeout: 60_000,
  lock_timeout: 20_000,
  // Detects a connection whose peer disappeared without closing it.
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
} satisfies pg.ClientConfig;

// By default pg shifts a date by the process's time zone and returns bigint and numeric as strings.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

type DatabaseConfig = Pick<Config, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>;

export function createDataSource(config: DatabaseConfig): DataSource {
  return new DataSource({
    type: 'postgres',
    driver: pg,
    url: config.DATABASE_URL,
    poolSize: config.DATABASE_POOL_SIZE,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    applicationName: 'sorrel',
    extra: CONNECTION_OPTIONS,
    installExtensions: false,
    entities: ENTITIES,
    migrations: MIGRATIONS,
  });
}

export async function connectDatabase(config: DatabaseConfig): Promise<DataSource> {
  try {
    return await createDataSource(config).initialize();
  } catch (error) {
    throw createConnectionError(error);
  }
}

/** Describes a failed connection without the URL, which contains the password. */
export function createConnectionError(cause: unknown): StartupError {
  const { message, code } = cause as NodeJS.ErrnoException;
  return new StartupError(
    `Cannot connect to PostgreSQL (${message || code}). ` +
      'Start it, or set DATABASE_URL to postgres://user:password@host:port/database.',
    { cause },
  );
}
