import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const { env } = process;

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const API_PORT = env.E2E_API_PORT ?? '3100';
export const APP_PORT = env.E2E_APP_PORT ?? '5273';
export const DATABASE_NAME = env.E2E_DATABASE_NAME ?? 'sorrel_e2e';

export const API_URL = env.E2E_API_URL ?? `http://127.0.0.1:${API_PORT}`;
export const APP_URL = env.E2E_APP_URL ?? `http://127.0.0.1:${APP_PORT}`;

export const USES_RUNNING_SERVERS = Boolean(env.E2E_API_URL && env.E2E_APP_URL);

if (!USES_RUNNING_SERVERS && (env.E2E_API_URL || env.E2E_APP_URL)) {
  throw new Error('Set both E2E_API_URL and E2E_APP_URL, or neither.');
}

export function findChromium(): string {
  if (env.CHROMIUM_PATH) return env.CHROMIUM_PATH;
  const directories = (env.PATH ?? '').split(delimiter);
  const candidates = CHROMIUM_COMMANDS.flatMap((command) => directories.map((path) => join(path, command)));
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}
