import type { TokenStore } from '@label-designer/app/src/services/TokenStore';

export class InMemoryTokenStore implements TokenStore {
  private refreshToken: string | null = null;

  getRefreshToken(): Promise<string | null> {
    return Promise.resolve(this.refreshToken);
  }

  setRefreshToken(refreshToken: string): Promise<void> {
    this.refreshToken = refreshToken;
    return Promise.resolve();
  }

  removeRefreshToken(): Promise<void> {
    this.refreshToken = null;
    return Promise.resolve();
  }
}
