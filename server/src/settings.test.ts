import { expect, test } from 'vitest';

import { parseSettings } from './settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://labels@db.example.com/labels',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Label Designer <accounts@example.com>',
  TOKEN_SECRET: 'x'.repeat(32),
};

test('the defaults are loopback, no trusted proxy and no browser origin', () => {
  expect(parseSettings({ ...REQUIRED_SETTINGS, HOST: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustProxy: false,
    corsOrigins: [],
  });
});

test('lists are split at commas', () => {
  const lists = {
    TRUST_PROXY: '10.0.0.0/8, ::1',
    CORS_ORIGINS: 'https://a.example.com/,https://b.example.com',
  };

  expect(parseSettings({ ...REQUIRED_SETTINGS, ...lists })).toMatchObject({
    trustProxy: ['10.0.0.0/8', '::1'],
    corsOrigins: ['https://a.example.com', 'https://b.example.com'],
  });
});

test.each([
  ['TOKEN_SECRET', 'x'.repeat(31)],
  ['DATABASE_URL', 'mysql://labels:secret@db.example.com'],
  ['SMTP_URL', 'mail.example.com'],
  ['PORT', '70000'],
  ['TRUST_PROXY', '2'],
])('an invalid %s is named without its value', (name, value) => {
  const parse = () => parseSettings({ ...REQUIRED_SETTINGS, [name]: value });

  expect(parse).toThrow(`${name} must be`);
  expect(parse).not.toThrow(value);
});
