import { isIP } from 'node:net';

import { type } from 'arktype';

const MIN_TOKEN_SECRET_LENGTH = 32;

const environmentSchema = type({
  DATABASE_URL: type(/^postgres(ql)?:\/\//).configure({ expected: 'a postgres:// address' }),
  SMTP_URL: type(/^smtps?:\/\/./).configure({ expected: 'an smtp:// or smtps:// address' }),
  MAIL_FROM: type(/^[^\r\n]+@[^\r\n]+$/).configure({ expected: 'an email address' }),
  TOKEN_SECRET: type.string.atLeastLength(MIN_TOKEN_SECRET_LENGTH),
  PORT: type('string.integer.parse').to('0 <= number <= 65535').default('3000'),
  HOST: type.string.default('127.0.0.1'),
  TRUST_PROXY: type.string.default('false'),
  CORS_ORIGINS: type.string.default(''),
});

export interface Settings {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  tokenSecret: string;
  port: number;
  host: string;
  trustProxy: boolean | string[];
  corsOrigins: string[];
}

/** Throws an error that names every missing or invalid setting, without its value. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const presentEntries = Object.entries(environment).filter(([, value]) => value?.trim());
  const values = environmentSchema(Object.fromEntries(presentEntries));
  if (values instanceof type.errors) {
    const problems = [...values].map(({ propString, code, expected }) =>
      code === 'required' ? `${propString} is missing` : `${propString} must be ${expected}`,
    );
    throw new Error(problems.join('\n'));
  }
  return {
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    tokenSecret: values.TOKEN_SECRET,
    port: values.PORT,
    host: values.HOST,
    trustProxy: parseTrustProxy(values.TRUST_PROXY),
    corsOrigins: splitList(values.CORS_ORIGINS).map((origin) => origin.replace(/\/$/, '')),
  };
}

function parseTrustProxy(value: string): boolean | string[] {
  if (value === 'true' || value === 'false') return value === 'true';
  const ranges = splitList(value);
  if (!ranges.every((range) => isIP(range.split('/')[0]))) {
    throw new Error('TRUST_PROXY must be true, false or a list of IP addresses and CIDR ranges');
  }
  return ranges;
}

function splitList(list: string): string[] {
  return list.split(/[\s,]+/).filter((item) => item !== '');
}
