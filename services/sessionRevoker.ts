import type { KeychainAdapter } from '../adapters/keychain';
import type { ApiClient } from './api/client';
import { isTransientError } from './api/errors';

/** Ends signed-out sessions on the server. A token waits in the keychain until the API has answered for it. */
export function createSessionRevoker(keychain: KeychainAdapter, api: ApiClient) {
  const pendingTokens = new Set<string>();

  /** Resolves to whether the session has ended, now or earlier. */
  function sendRevocation(token: string): Promise<boolean> {
    return api.POST('/auth/logout', { headers: { Authorization: `Bearer ${token}` } }).then(
      () => true,
      (error: unknown) => !isTransientError(error),
    );
  }

  /** Never rejects. While the keychain fails, the tokens stay in memory only. */
  async function retryPending(): Promise<void> {
    const storedTokens = await keychain.getTokensToRevoke().catch(() => null);
    storedTokens?.forEach((token) => pendingTokens.add(token));
    if (pendingTokens.size === 0) return;

    async function storePendingTokens() {
      if (storedTokens) await keychain.setTokensToRevoke([...pendingTokens]).catch(() => {});
    }
    await storePendingTokens();
    for (const token of [...pendingTokens]) {
      if (await sendRevocation(token)) pendingTokens.delete(token);
    }
    await storePendingTokens();
  }

  function revoke(token: string): Promise<void> {
    pendingTokens.add(token);
    return retryPending();
  }

  return { revoke, retryPending };
}
