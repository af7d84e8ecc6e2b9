/** Keeps the session token in the platform's secure storage. */
export interface KeychainAdapter {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}
