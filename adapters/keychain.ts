/** Keeps session tokens in the platform's secure storage. */
export interface KeychainAdapter {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
  /** The tokens of signed-out sessions that the server has yet to end. They never sign anyone in. */
  getTokensToRevoke(): Promise<string[]>;
  setTokensToRevoke(tokens: string[]): Promise<void>;
}
