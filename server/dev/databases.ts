import pg from 'pg';
import { CONNECT_TIMEOUT_MS, createConnectionError } from '../src/database/dataSource';

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/sorrel';

const UNKNOWN_DATABASE_SQL_STATE = '3D000';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function connectClient(connectionString: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  await client.connect();
  return client;
}

/** Runs `statement` in the `postgres` maintenance database of the server at `databaseUrl`. */
async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres')).catch((error: unknown) => {
    throw createConnectionError(error);
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates the database at `databaseUrl`, as a copy of the one at `templateUrl` if given. */
export function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const templateClause = templateUrl ? `TEMPLATE ${quoteDatabaseName(templateUrl)}` : '';
  return runMaintenanceStatement(
    databaseUrl,
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} ${templateClause}`,
  );
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  try {
    const client = await connectClient(databaseUrl);
    await client.end();
  } catch (error) {
    if ((error as pg.DatabaseError).code !== UNKNOWN_DATABASE_SQL_STATE) throw createConnectionError(error);
    await createDatabase(databaseUrl);
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}
