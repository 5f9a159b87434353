import {
  CODE_LENGTH,
  getPasswordLength,
  isValidEmail,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@label-designer/api/auth';
import { ApiError } from '@label-designer/api/errors';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

/** Messages in the user's words. `request` is a failure that no single field caused. */
export interface FormErrors {
  email?: string;
  password?: string;
  code?: string;
  request?: { title: string; message: string };
}

export function validateEmail(email: string): FormErrors {
  if (email.trim() === '') return { email: 'Enter your email' };
  return isValidEmail(email) ? {} : { email: 'Enter an email like name@example.com' };
}

export function validateCurrentPassword(password: string): FormErrors {
  return password === '' ? { password: 'Enter your password' } : {};
}

export function validateNewPassword(password: string): FormErrors {
  const length = getPasswordLength(password);
  if (length < MIN_PASSWORD_LENGTH) return { password: `Use at least ${MIN_PASSWORD_LENGTH} characters` };
  return length > MAX_PASSWORD_LENGTH ? { password: `Use at most ${MAX_PASSWORD_LENGTH} characters` } : {};
}

export function validateCode(code: string): FormErrors {
  return code.length === CODE_LENGTH ? {} : { code: `Enter the ${CODE_LENGTH} digits from the email` };
}

export function describeRequestError(error: unknown): FormErrors {
  const apiError = error instanceof ApiError ? error : undefined;
  switch (apiError?.code) {
    case 'invalid_credentials':
      return { password: 'Wrong email or password' };
    case 'invalid_code':
      return { code: 'That code is wrong or has expired' };
    case 'rate_limited':
      return {
        request: { title: 'Too many tries', message: describeRetryDelay(apiError.retryAfterSeconds) },
      };
    case 'network':
    case 'timeout':
    case 'unavailable':
      return {
        request: { title: "Can't reach sign-in, try again", message: 'You can keep editing as a guest.' },
      };
    default:
      return { request: { title: 'Something went wrong, try again', message: 'Your work is safe.' } };
  }
}

function describeRetryDelay(retryAfterSeconds = 60): string {
  return `Try again in ${formatDistanceStrict(0, retryAfterSeconds * 1000, { roundingMethod: 'ceil' })}.`;
}
