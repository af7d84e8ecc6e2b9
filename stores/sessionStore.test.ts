import { getHouseholdKeyPrefix } from '../services/storage';
import { createTestAdapters } from '../test/createTestAdapters';
import { createSessionStore } from './sessionStore';

const USER = { id: 'mia', displayName: 'Mia', householdId: 'home' };
const QUEUE_KEY = `${getHouseholdKeyPrefix('mia', 'home')}sync`;

let adapters, session;
beforeEach(async () => {
  adapters = createTestAdapters();
  session = createSessionStore(adapters).getState();
  await session.signIn({ token: 'secret-token', user: USER });
  adapters.storage.setItem(QUEUE_KEY, 'queued');
});

it('restores the user without a network', async () => {
  const store = createSessionStore(adapters);
  await store.getState().restore(() => Promise.reject(new Error('offline')));
  expect(store.getState()).toMatchObject({ isRestoring: false, token: 'secret-token', user: USER });
});

it('keeps the token out of storage', () => {
  const { listKeys, getItem } = adapters.storage;
  expect(listKeys().map(getItem).join()).not.toContain('secret-token');
});

it('keeps the queue when the session expires and the same user signs in', async () => {
  await session.expire();
  await session.signIn({ token: 'next-token', user: USER });
  expect(adapters.storage.getItem(QUEUE_KEY)).toBe('queued');
});

it('clears storage and the keychain on sign-out', async () => {
  await session.signOut();
  expect([adapters.storage.listKeys(), await adapters.keychain.getToken()]).toEqual([[], null]);
});

it('drops the data of a household that the user has left', () => {
  session.setUser({ ...USER, householdId: null });
  expect(adapters.storage.getItem(QUEUE_KEY)).toBeNull();
});

it('keeps a change that was made while the user was being refreshed', async () => {
  const store = createSessionStore(adapters);
  await store.getState().signIn({ token: 'secret-token', user: { ...USER, householdId: null } });

  const refresh = store.getState().refreshUser(async () => ({ ...USER, householdId: null }));
  store.getState().setUser(USER);
  await refresh;

  expect(store.getState().user).toEqual(USER);
});

describe('after a sign-out that could not clear the keychain', () => {
  beforeEach(async () => {
    adapters.keychain.clearToken.mockRejectedValueOnce(new Error('The keychain is locked'));
    await session.signOut();
  });

  async function restoreToken() {
    const store = createSessionStore(adapters);
    await store.getState().restore(async () => USER);
    return store.getState().token;
  }

  it('stays signed out', async () => {
    expect(await restoreToken()).toBeNull();
  });

  it('restores the next session', async () => {
    await session.signIn({ token: 'next-token', user: USER });
    expect(await restoreToken()).toBe('next-token');
  });
});

it('restores the session while the storage is full', async () => {
  jest.spyOn(adapters.storage, 'setItem').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  const store = createSessionStore(adapters);
  await store.getState().restore(async () => ({ ...USER, displayName: 'Mia B' }));
  expect(store.getState().user.displayName).toBe('Mia B');
});
