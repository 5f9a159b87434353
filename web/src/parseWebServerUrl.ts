import { parseReleaseServerUrl } from '@label-designer/app/src/services/http/parseReleaseServerUrl';

const SAME_ORIGIN_PATH_PATTERN = /^(\/[\w-]+)+$/;

/** Validates `EXPO_PUBLIC_SERVER_URL`: an https address, or a path such as `/api` on the site's own origin. */
export function parseWebServerUrl(setting: unknown): string {
  const isPath = typeof setting === 'string' && SAME_ORIGIN_PATH_PATTERN.test(setting);
  return isPath ? location.origin + setting : parseReleaseServerUrl(setting);
}
