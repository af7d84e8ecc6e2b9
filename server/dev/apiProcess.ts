// Runs the production build as a child process, for the fault tests and the benchmarks.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { resolveServerPath } from '../src/paths';
import { sendHttpRequest } from './httpClient';

const STARTUP_TIMEOUT_MS = 60_000;
const HEALTH_INTERVAL_MS = 50;

export interface ServerProcess {
  port: number;
  pid: number;
  isRunning(): boolean;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export async function migrateWithBuild(databaseUrl: string): Promise<void> {
  await promisify(execFile)(process.execPath, [resolveServerPath('dist/migrate.js')], {
    env: { DATABASE_URL: databaseUrl },
  });
}

/** Starts dist/main.js. It inherits no variable, so it has no mail, SMS or other external address. */
export function startApiProcess(databaseUrl: string, port: number): Promise<ServerProcess> {
  const env = { DATABASE_URL: databaseUrl, RATE_LIMIT_MULTIPLIER: '1000', PASSWORD_HASH_COST: '10' };
  return startServerProcess(['--enable-source-maps', resolveServerPath('dist/main.js')], port, env);
}

/** Starts Node with `nodeArguments` and waits until it answers `GET /health` on `port` of 127.0.0.1. */
export async function startServerProcess(
  nodeArguments: string[],
  port: number,
  env: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...env, PORT: String(port) },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    await exit;
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(port))) {
    if (!isRunning() || Date.now() > deadline) {
      await stop('SIGKILL');
      throw new Error(`${nodeArguments.at(-1)} did not answer GET /health on port ${port}.`);
    }
    await sleep(HEALTH_INTERVAL_MS);
  }
  return { port, pid: child.pid as number, isRunning, stop };
}

function isHealthy(port: number): Promise<boolean> {
  return sendHttpRequest(port, { method: 'GET', url: '/health' }).then(
    ({ statusCode }) => statusCode === 200,
    () => false,
  );
}
