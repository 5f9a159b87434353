import { findFieldValue, removeEscapes, splitEscaped } from './escapedFields';

export interface ContactContent {
  kind: 'contact';
  firstName: string;
  lastName: string;
  phone: string;
  email: string;
  organization: string;
  website: string;
}

const FIRST_LINE = 'BEGIN:VCARD';

/** vCard escapes text values, but not phone numbers or URLs. */
function escapeText(value: string): string {
  return value.replace(/[\\;,]/g, '\\$&');
}

function toSingleLine(value: string): string {
  return value.replace(/[\r\n]+/g, ' ').trim();
}

/** Returns a vCard 3.0, which the camera apps of both iOS and Android import. */
export function encodeContactPayload(contact: ContactContent): string {
  const firstName = escapeText(toSingleLine(contact.firstName));
  const lastName = escapeText(toSingleLine(contact.lastName));
  const details = [
    ['ORG', escapeText(toSingleLine(contact.organization))],
    ['TEL', toSingleLine(contact.phone)],
    ['EMAIL', escapeText(toSingleLine(contact.email))],
    ['URL', toSingleLine(contact.website)],
  ].filter(([, value]) => value !== '');
  const displayName = `${firstName} ${lastName}`.trim() || details[0]?.[1];
  if (!displayName) return '';
  return [
    FIRST_LINE,
    'VERSION:3.0',
    `N:${lastName};${firstName}`,
    `FN:${displayName}`,
    ...details.map(([name, value]) => `${name}:${value}`),
    'END:VCARD',
  ].join('\r\n');
}

export function parseContactPayload(payload: string): ContactContent | null {
  if (!payload.startsWith(FIRST_LINE)) return null;
  const lines = payload.split(/\r?\n/);
  const [lastName, firstName = ''] = splitEscaped(findFieldValue(lines, 'N'), ';').map(removeEscapes);
  return {
    kind: 'contact',
    firstName,
    lastName,
    phone: findFieldValue(lines, 'TEL'),
    email: removeEscapes(findFieldValue(lines, 'EMAIL')),
    organization: removeEscapes(findFieldValue(lines, 'ORG')),
    website: findFieldValue(lines, 'URL'),
  };
}
