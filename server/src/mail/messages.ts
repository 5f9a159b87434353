import { CODE_LIFETIME_MINUTES } from '@label-designer/api/auth';

import type { CodePurpose } from '../database/tables';
import type { MailMessage } from './Mailer';

const APP_NAME = 'Label Designer';

const CODE_ACTIONS: Record<CodePurpose, string> = {
  verify: 'finish creating your account',
  reset: 'choose a new password',
};

export function createCodeMessage(to: string, purpose: CodePurpose, code: string): MailMessage {
  return {
    to,
    subject: `${code} is your ${APP_NAME} code`,
    text: [
      `Enter this code in ${APP_NAME} to ${CODE_ACTIONS[purpose]}:`,
      code,
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}

export function createAlreadyRegisteredMessage(to: string): MailMessage {
  return {
    to,
    subject: `You already have a ${APP_NAME} account`,
    text: [
      'This email address is already registered, so there is no code to enter.',
      'Sign in with your password, or tap "Forgot password?" in the app.',
      'If you did not try to create an account, you can ignore this email.',
    ].join('\n\n'),
  };
}
