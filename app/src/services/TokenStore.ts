/** Persistent storage for the refresh token, in the most protected place that the platform offers. */
export interface TokenStore {
  getRefreshToken(): Promise<string | null>;
  setRefreshToken(refreshToken: string): Promise<void>;
  removeRefreshToken(): Promise<void>;
}
