import type { FastifyInstance } from 'fastify';
import { afterAll, beforeAll, inject } from 'vitest';
import { createDatabase, dropDatabase } from '../../dev/databases';
import { createFakeGateways, type FakeGateways } from '../../dev/fakeGateways';
import { buildApp } from '../../src/app';
import { loadConfig, type Config } from '../../src/config';
import type { AppContext } from '../../src/context';
import { connectDatabase } from '../../src/database/dataSource';
import type { Gateways } from '../../src/gateways';
import { createTestDatabaseUrl } from './databaseUrl';

export interface TestServer extends AppContext {
  app: FastifyInstance;
  gateways: FakeGateways;
  close(): Promise<void>;
}

interface TestServerOptions {
  config?: Partial<Config>;
  gateways?: Partial<Gateways>;
}

/** Builds an app with its own connection pool. Two of them on one database act as two API processes. */
export async function startTestServer(
  databaseUrl: string,
  options: TestServerOptions = {},
): Promise<TestServer> {
  const config = {
    ...loadConfig({ DATABASE_URL: databaseUrl, LOG_LEVEL: process.env.LOG_LEVEL ?? 'error' }),
    DATABASE_POOL_SIZE: 5,
    PASSWORD_HASH_COST: 4,
    RATE_LIMIT_MULTIPLIER: 1000,
    ...options.config,
  };
  const dataSource = await connectDatabase(config);
  const gateways = { ...createFakeGateways(), ...options.gateways } as FakeGateways;
  const app = await buildApp({ config, dataSource, gateways });

  async function close() {
    await app.close();
    await dataSource.destroy();
  }
  return { app, config, dataSource, gateways, close };
}

/** Provides a server on a new database to the enclosing file or suite. Its fields are set in `beforeAll`. */
export function useTestServer(options: TestServerOptions = {}): TestServer {
  const databaseUrl = createTestDatabaseUrl();
  const server = {} as TestServer;

  beforeAll(async () => {
    await createDatabase(databaseUrl, inject('templateDatabaseUrl'));
    Object.assign(server, await startTestServer(databaseUrl, options));
  });
  afterAll(async () => {
    await server.close?.();
    await dropDatabase(databaseUrl);
  });
  return server;
}
