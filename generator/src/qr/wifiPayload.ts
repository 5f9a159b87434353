import { findFieldValue, removeEscapes, splitEscaped } from './escapedFields';

export const WIFI_SECURITY_TYPES = ['WPA', 'WEP', 'nopass'] as const;

export interface WifiContent {
  kind: 'wifi';
  ssid: string;
  password: string;
  security: (typeof WIFI_SECURITY_TYPES)[number];
  isHidden: boolean;
}

const PREFIX = 'WIFI:';

function escapeValue(value: string): string {
  return value.replace(/[\\;,:"]/g, '\\$&');
}

/** A network without a password is encoded as open, whatever `security` is. */
export function encodeWifiPayload({ ssid, password, security, isHidden }: WifiContent): string {
  if (ssid === '') return '';
  const isOpen = security === 'nopass' || password === '';
  const fields = [`T:${isOpen ? 'nopass' : security}`, `S:${escapeValue(ssid)}`];
  if (!isOpen) fields.push(`P:${escapeValue(password)}`);
  if (isHidden) fields.push('H:true');
  return `${PREFIX}${fields.join(';')};;`;
}

export function parseWifiPayload(payload: string): WifiContent | null {
  if (!payload.startsWith(PREFIX)) return null;
  const fields = splitEscaped(payload.slice(PREFIX.length), ';');
  const securityName = findFieldValue(fields, 'T') || 'nopass';
  const security = WIFI_SECURITY_TYPES.find((type) => type === securityName);
  if (!security) return null;
  return {
    kind: 'wifi',
    ssid: removeEscapes(findFieldValue(fields, 'S')),
    password: removeEscapes(findFieldValue(fields, 'P')),
    security,
    isHidden: findFieldValue(fields, 'H') === 'true',
  };
}
