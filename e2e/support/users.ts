import { randomUUID } from 'node:crypto';
import { createApiClient, type ApiClient } from './api';

export interface TestUser {
  id: string;
  displayName: string;
  email: string;
  password: string;
  token: string;
  /** Calls the API as this user. */
  api: ApiClient;
}

export interface TestMember extends TestUser {
  household: { id: string; name: string; inviteCode: string };
}

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

async function authenticate(path: string, body: { email: string; password: string; displayName?: string }) {
  const { token, user } = await createApiClient().post(path, body);
  const { email, password } = body;
  return { id: user.id, displayName: user.displayName, email, password, token, api: createApiClient(token) };
}

/** Signs up a user who has no household. */
export function createUser(displayName = 'Mia'): Promise<TestUser> {
  return authenticate('/auth/signup', { email: createEmail(), password: randomUUID(), displayName });
}

/** Signs in an existing user, such as one of server/dev/demoLogins.ts. */
export function logIn({ email, password }: { email: string; password: string }): Promise<TestUser> {
  return authenticate('/auth/login', { email, password });
}

export async function createOwner(displayName = 'Mia', householdName = 'Home'): Promise<TestMember> {
  const user = await createUser(displayName);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return { ...user, household: await user.api.post('/households', { name: householdName, timeZone }) };
}

export async function addMember(owner: TestMember, displayName = 'Sam'): Promise<TestMember> {
  const user = await createUser(displayName);
  return {
    ...user,
    household: await user.api.post('/households/join', { code: owner.household.inviteCode }),
  };
}

/** Creates one row per element of `rows` in one mutation to `path`, such as `/pantry`. Returns their ids. */
export async function createRows(user: TestUser, path: string, rows: object[]): Promise<string[]> {
  const operations = rows.map((fields) => ({ type: 'create', id: randomUUID(), fields }));
  const { results } = await user.api.put(path, { mutationId: randomUUID(), operations });
  return results.map((result: { id: string }) => result.id);
}
