import { createStore, type StoreApi } from 'zustand';
import type { Adapters } from '../adapters';
import type { User } from '../services/api/types';
import {
  catchWriteErrors,
  getHouseholdKeyPrefix,
  getUserKeyPrefix,
  readStoredValue,
  writeStoredValue,
} from '../services/storage';

const USER_KEY = 'session/user';
/** Present while the keychain holds the token of an ended session, because deleting it failed. */
const STALE_TOKEN_KEY = 'session/hasStaleToken';

export interface SessionState {
  isRestoring: boolean;
  token: string | null;
  /** null while signed out. */
  user: User | null;
  /** True from the API's rejection of the session until the next sign-in. */
  isExpired: boolean;
  /** True if `restore` could not read the keychain, as before a phone's first unlock. */
  isKeychainLocked: boolean;
  /** Reads the token from the keychain and the user from storage, so that a cold start needs no network. */
  restore(fetchUser: () => Promise<User>): Promise<void>;
  /** Replaces the user with the server's. A failed request, or one that a local change overtook, changes nothing. */
  refreshUser(fetchUser: () => Promise<User>): Promise<void>;
  signIn(session: { token: string; user: User }): Promise<void>;
  /** Stores the signed-in user's profile, and drops the data of any household that they no longer belong to. */
  setUser(user: User): void;
  /** Like `setUser` for some fields. Does nothing while signed out. */
  updateUser(fields: Partial<User>): void;
  /** Ends a session that the API rejected. Unsent changes stay for the same user's next sign-in. */
  expire(): Promise<void>;
  /** Ends the session and drops all of the user's data from this device. */
  signOut(): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore({
  keychain,
  storage: deviceStorage,
}: Pick<Adapters, 'keychain' | 'storage'>): SessionStore {
  // A full disk must not interrupt the session. Every launch and resume stores the user again.
  const storage = catchWriteErrors(deviceStorage, () => {});

  function removeUserData(userId: string, retainedHouseholdId: string | null) {
    const isRetained = (key: string) =>
      retainedHouseholdId !== null && key.startsWith(getHouseholdKeyPrefix(userId, retainedHouseholdId));
    storage
      .listKeys()
      .filter((key) => key.startsWith(getUserKeyPrefix(userId)) && !isRetained(key))
      .forEach((key) => storage.removeItem(key));
  }

  return createStore<SessionState>()((set, get) => ({
    isRestoring: true,
    token: null,
    user: null,
    isExpired: false,
    isKeychainLocked: false,

    async restore(fetchUser) {
      let token: string | null;
      try {
        token = readStoredValue<boolean>(storage, STALE_TOKEN_KEY) ? null : await keychain.getToken();
      } catch {
        return set({ isRestoring: false, isKeychainLocked: true });
      }
      const user = token ? readStoredValue<User>(storage, USER_KEY) : null;
      set({ token, user, isKeychainLocked: false, isRestoring: token !== null && user === null });
      await get().refreshUser(fetchUser);
      set({ isRestoring: false });
    },

    async refreshUser(fetchUser) {
      const { token, user } = get();
      if (!token) return;
      const fetchedUser = await fetchUser().catch(() => null);
      if (fetchedUser && get().user === user) get().setUser(fetchedUser);
    },

    async signIn({ token, user }) {
      await keychain.setToken(token);
      storage.removeItem(STALE_TOKEN_KEY);
      set({ token, isExpired: false, isKeychainLocked: false });
      get().setUser(user);
    },

    setUser(user) {
      if (get().token === null) return;
      writeStoredValue(storage, USER_KEY, user);
      set({ user });
      removeUserData(user.id, user.householdId);
    },

    updateUser(fields) {
      const { user, setUser } = get();
      if (user) setUser({ ...user, ...fields });
    },

    async expire() {
      set({ token: null, user: null, isExpired: true });
      storage.removeItem(USER_KEY);
      await keychain.clearToken().catch(() => writeStoredValue(storage, STALE_TOKEN_KEY, true));
    },

    async signOut() {
      const { user, expire } = get();
      const expiry = expire();
      set({ isExpired: false });
      if (user) removeUserData(user.id, null);
      await expiry;
    },
  }));
}
