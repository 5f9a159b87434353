import { type } from 'arktype';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const CODE_INTERVAL_SECONDS = 60;
export const ID_TOKEN_LIFETIME_SECONDS = 15 * 60;

const MAX_EMAIL_LENGTH = 254;
/** The addresses that an HTML email input accepts, less those without a dot in the domain. */
const EMAIL_PATTERN = /^[a-z0-9.!#$%&'*+/=?^_`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function isValidEmail(email: string): boolean {
  const normalizedEmail = normalizeEmail(email);
  return normalizedEmail.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(normalizedEmail);
}

/** The length in code points, so that an emoji counts as one character. */
export function getPasswordLength(password: string): number {
  return [...password].length;
}

function isValidPassword(password: string): boolean {
  const length = getPasswordLength(password);
  return length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH;
}

// `actual: ''` keeps the rejected value out of the error message.
const emailSchema = type('string')
  .narrow(
    (email, context) => isValidEmail(email) || context.reject({ expected: 'an email address', actual: '' }),
  )
  .pipe(normalizeEmail);

const newPasswordSchema = type('string').narrow(
  (password, context) =>
    isValidPassword(password) ||
    context.reject({ expected: `${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`, actual: '' }),
);

export const signUpRequestSchema = type({ email: emailSchema, password: newPasswordSchema });
export const loginRequestSchema = type({ email: emailSchema, password: 'string' });
export const forgotRequestSchema = type({ email: emailSchema });
export const codeRequestSchema = type({ email: emailSchema, code: 'string', password: newPasswordSchema });
export const refreshRequestSchema = type({ refreshToken: 'string' });

export const userSchema = type({ userId: 'string', email: 'string' });
export const sessionSchema = userSchema.merge({
  idToken: 'string',
  refreshToken: 'string',
  expiresAt: 'string',
});

export type Credentials = typeof loginRequestSchema.infer;
export type CodeRequest = typeof codeRequestSchema.infer;
export type User = typeof userSchema.infer;
export type Session = typeof sessionSchema.infer;
