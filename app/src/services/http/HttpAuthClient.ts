import { type CodeRequest, type Credentials, type Session, sessionSchema } from '@label-designer/api/auth';

import type { AuthClient } from '../AuthClient';
import { type HttpResponse, parseJsonBody, sendRequest } from './sendRequest';

export class HttpAuthClient implements AuthClient {
  constructor(private readonly serverUrl: string) {}

  async signUp(credentials: Credentials): Promise<void> {
    await this.postJson('/auth/signup', credentials);
  }

  verifyEmail(request: CodeRequest): Promise<Session> {
    return this.requestSession('/auth/verify', request);
  }

  logIn(credentials: Credentials): Promise<Session> {
    return this.requestSession('/auth/login', credentials);
  }

  refreshSession(refreshToken: string): Promise<Session> {
    return this.requestSession('/auth/refresh', { refreshToken });
  }

  async requestPasswordReset(email: string): Promise<void> {
    await this.postJson('/auth/forgot', { email });
  }

  resetPassword(request: CodeRequest): Promise<Session> {
    return this.requestSession('/auth/reset', request);
  }

  async logOut(refreshToken: string): Promise<void> {
    await this.postJson('/auth/logout', { refreshToken });
  }

  async deleteAccount(idToken: string): Promise<void> {
    await sendRequest({ method: 'DELETE', url: `${this.serverUrl}/account`, idToken });
  }

  private async requestSession(path: string, json: object): Promise<Session> {
    return parseJsonBody(await this.postJson(path, json), sessionSchema);
  }

  private postJson(path: string, json: object): Promise<HttpResponse> {
    return sendRequest({
      method: 'POST',
      url: `${this.serverUrl}${path}`,
      headers: { 'Content-Type': 'application/json' },
      body: new TextEncoder().encode(JSON.stringify(json)),
    });
  }
}
