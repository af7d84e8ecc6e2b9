import { randomUUID } from 'node:crypto';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import { expect } from 'vitest';
import type { Household } from '../../src/households/schemas';
import type { TestServer } from './server';

export const TEST_PASSWORD = 'correct horse battery';

/** Returns a client that sends requests through `inject`, with `token` as the bearer token if given. */
export function createClient(server: TestServer, token?: string) {
  const authorization = token === undefined ? {} : { authorization: `Bearer ${token}` };
  const inject = (options: InjectOptions) =>
    server.app.inject({ ...options, headers: { ...authorization, ...options.headers } });

  return {
    inject,
    get: (url: string) => inject({ method: 'GET', url }),
    post: (url: string, payload?: object) => inject({ method: 'POST', url, payload }),
    put: (url: string, payload?: object) => inject({ method: 'PUT', url, payload }),
    patch: (url: string, payload?: object) => inject({ method: 'PATCH', url, payload }),
    delete: (url: string, payload?: object) => inject({ method: 'DELETE', url, payload }),
  };
}

/** Returns the JSON body of `response`, and fails the test unless the status is 200. */
export function readBody(response: LightMyRequestResponse) {
  expect(response.statusCode, response.body).toBe(200);
  return response.json();
}

export function expectError(response: LightMyRequestResponse, statusCode: number, code: string) {
  expect(response.statusCode, response.body).toBe(statusCode);
  expect(response.json().code).toBe(code);
}

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Creates a user without a household and returns the user's client. */
export async function signUp(server: TestServer, displayName = 'Mia') {
  const email = createEmail();
  const { token, user } = readBody(
    await createClient(server).post('/auth/signup', { email, password: TEST_PASSWORD, displayName }),
  );
  return { ...createClient(server, token), id: user.id as string, token: token as string, email };
}

/** Creates a user who owns a new household. */
export async function createOwner(server: TestServer, { displayName = 'Mia', timeZone = 'UTC' } = {}) {
  const user = await signUp(server, displayName);
  const household: Household = readBody(await user.post('/households', { name: 'Home', timeZone }));
  return { ...user, household };
}

/** Creates a user who joins `household`. */
export async function addMember(server: TestServer, { inviteCode }: Household, displayName = 'Jon') {
  const user = await signUp(server, displayName);
  const household: Household = readBody(await user.post('/households/join', { code: inviteCode }));
  return { ...user, household };
}

export type TestMember = Awaited<ReturnType<typeof createOwner>>;
