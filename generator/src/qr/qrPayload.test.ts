import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createEmptyQrContent, encodeQrPayload, parseQrPayload, QR_KINDS } from './qrPayload';

const WIFI = { kind: 'wifi', ssid: 'Café', password: 'secret', security: 'WPA', isHidden: false };
const CONTACT = createEmptyQrContent('contact');

const fieldText = fc.string({ unit: fc.constantFrom(...'aé\\;,:"'), minLength: 1 });

describe('encodeQrPayload', () => {
  test.each(QR_KINDS)('gives an empty %s form no payload', (kind) => {
    expect(encodeQrPayload(createEmptyQrContent(kind))).toBe('');
  });

  test.each([
    ['example.com/menu', 'https://example.com/menu'],
    ['example.com:8080', 'https://example.com:8080'],
    [' http://example.com/a b ', 'http://example.com/a%20b'],
    ['mailto:a@example.com', 'mailto:a@example.com'],
  ])('completes the link %s', (url, expectedPayload) => {
    expect(encodeQrPayload({ kind: 'link', url })).toBe(expectedPayload);
  });

  test('escapes the special characters of Wi-Fi fields', () => {
    expect(encodeQrPayload({ ...WIFI, password: '\\;,:"' })).toBe('WIFI:T:WPA;S:Café;P:\\\\\\;\\,\\:\\";;');
  });

  test('leaves the password out of an open network', () => {
    expect(encodeQrPayload({ ...WIFI, security: 'nopass' })).toBe('WIFI:T:nopass;S:Café;;');
  });

  test('writes a contact as a vCard without its empty fields', () => {
    expect(
      encodeQrPayload({ ...CONTACT, firstName: 'Sam', lastName: 'Lee, Jr', phone: '+44 7700 900123' }),
    ).toBe(
      'BEGIN:VCARD\r\nVERSION:3.0\r\nN:Lee\\, Jr;Sam\r\nFN:Sam Lee\\, Jr\r\nTEL:+44 7700 900123\r\nEND:VCARD',
    );
  });
});

describe('parseQrPayload', () => {
  test('restores any Wi-Fi form', () => {
    const forms = fc.record({ ssid: fieldText, password: fieldText, isHidden: fc.boolean() });
    fc.assert(
      fc.property(forms, (fields) => {
        expect(parseQrPayload(encodeQrPayload({ ...WIFI, ...fields }))).toEqual({ ...WIFI, ...fields });
      }),
      { seed: 1 },
    );
  });

  test('restores any contact form', () => {
    const fieldNames = ['firstName', 'lastName', 'phone', 'email', 'organization', 'website'];
    const forms = fc.record(Object.fromEntries(fieldNames.map((name) => [name, fieldText])));
    fc.assert(
      fc.property(forms, (fields) => {
        expect(parseQrPayload(encodeQrPayload({ ...CONTACT, ...fields }))).toEqual({ ...CONTACT, ...fields });
      }),
      { seed: 1 },
    );
  });

  test.each([
    [null, 'link'],
    ['https://example.com', 'link'],
    ['Table 4', 'text'],
    ['WIFI:T:WPA2-EAP;S:Office;;', 'text'],
    ['BEGIN:VCARD\r\nVERSION:3.0\r\nN:Lee;Sam\r\nFN:Sam Lee\r\nADR:;;1 High St\r\nEND:VCARD', 'text'],
  ])('opens %j in the %s form', (payload, expectedKind) => {
    expect(parseQrPayload(payload).kind).toBe(expectedKind);
  });
});
