const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#]+[^\s?#]*$/;

/** Validates the `EXPO_PUBLIC_SERVER_URL` setting of a release build, and removes trailing slashes. */
export function parseReleaseServerUrl(setting: unknown): string {
  const url = typeof setting === 'string' ? setting.trim() : '';
  if (!HTTPS_URL_PATTERN.test(url)) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be an https address without a query, but is "${url}"`);
  }
  return url.replace(/\/+$/, '');
}
