import { encodeContactPayload, parseContactPayload, type ContactContent } from './contactPayload';
import { encodeWifiPayload, parseWifiPayload, type WifiContent } from './wifiPayload';

export { WIFI_SECURITY_TYPES } from './wifiPayload';

export const QR_KINDS = ['link', 'wifi', 'contact', 'text'] as const;
export type QrKind = (typeof QR_KINDS)[number];

/** The fields of one of the QR forms. */
export type QrContent =
  { kind: 'link'; url: string } | WifiContent | ContactContent | { kind: 'text'; text: string };

/** A scheme, but not a host name followed by a port. */
const URL_SCHEME = /^(?:[a-z][a-z\d+.-]*:\/\/|(?:mailto|tel|sms|geo):)/i;

export function createEmptyQrContent(kind: QrKind): QrContent {
  switch (kind) {
    case 'link':
      return { kind, url: '' };
    case 'wifi':
      return { kind, ssid: '', password: '', security: 'WPA', isHidden: false };
    case 'contact':
      return { kind, firstName: '', lastName: '', phone: '', email: '', organization: '', website: '' };
    case 'text':
      return { kind, text: '' };
  }
}

/** Readers open a payload as a link only if it has a scheme and no spaces. */
function encodeLinkPayload(url: string): string {
  const link = url.trim().replace(/\s/g, encodeURIComponent);
  return link === '' || URL_SCHEME.test(link) ? link : `https://${link}`;
}

/** Returns '' if `content` is too incomplete to encode. */
export function encodeQrPayload(content: QrContent): string {
  switch (content.kind) {
    case 'link':
      return encodeLinkPayload(content.url);
    case 'wifi':
      return encodeWifiPayload(content);
    case 'contact':
      return encodeContactPayload(content);
    case 'text':
      return content.text;
  }
}

/**
 * Returns the form content that encodes to exactly `payload`. A payload that no other form can
 * reproduce, such as a vCard with an address, is plain text, so that editing it drops nothing.
 */
export function parseQrPayload(payload: string | null): QrContent {
  const text = payload ?? '';
  const content: QrContent = parseWifiPayload(text) ??
    parseContactPayload(text) ?? { kind: 'link', url: text };
  return encodeQrPayload(content) === text ? content : { kind: 'text', text };
}
