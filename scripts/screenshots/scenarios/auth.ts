import type { Page } from 'playwright-core';

import { TEST_CODE, TEST_EMAILS, TEST_PASSWORD } from '../../../test/standIns/StubAuthClient';
import { fillField, pressButton } from '../../lib/browser/userActions';
import type { Scenario } from '../scenario';

const RESEND_TIMEOUT_MS = 61_000;

async function submitSignIn(page: Page, email: string, password = TEST_PASSWORD): Promise<void> {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

async function enterVerificationCode(page: Page, code: string): Promise<void> {
  await submitSignIn(page, TEST_EMAILS.unconfirmed);
  await fillField(page, '6-digit code', code);
}

async function openNewPassword(page: Page): Promise<void> {
  await pressButton(page, 'Forgot password?');
  await fillField(page, 'Email', TEST_EMAILS.maker);
  await pressButton(page, 'Send code');
  await fillField(page, '6-digit code', TEST_CODE);
}

const signInScenarios: Scenario[] = [
  { name: 'sign-in', isMainScreen: true },
  { name: 'sign-in-empty-fields', run: (page) => pressButton(page, 'Sign in') },
  { name: 'sign-in-busy', run: (page) => submitSignIn(page, TEST_EMAILS.pending) },
  { name: 'sign-in-wrong-password', run: (page) => submitSignIn(page, TEST_EMAILS.maker, 'wrong horse') },
  { name: 'sign-in-timeout', run: (page) => submitSignIn(page, TEST_EMAILS.timeout) },
  { name: 'sign-in-rate-limited', run: (page) => submitSignIn(page, TEST_EMAILS.rateLimited) },
  { name: 'sign-in-create-account', run: (page) => pressButton(page, 'Create account') },
  { name: 'sign-in-code', isMainScreen: true, run: (page) => enterVerificationCode(page, '4817') },
  { name: 'sign-in-code-wrong', run: (page) => enterVerificationCode(page, '481700') },
  {
    name: 'sign-in-code-resend',
    run: async (page) => {
      await enterVerificationCode(page, '');
      await page.clock.setSystemTime(Date.now() + RESEND_TIMEOUT_MS);
      await page.getByRole('button', { name: 'Send a new code' }).waitFor();
    },
  },
  { name: 'sign-in-forgot-password', run: (page) => pressButton(page, 'Forgot password?') },
  { name: 'sign-in-new-password', run: openNewPassword },
  {
    name: 'sign-in-session-expired',
    run: async (page) => {
      await submitSignIn(page, TEST_EMAILS.maker);
      await page.getByRole('heading', { name: 'Gallery' }).waitFor();
      await page.evaluate(() => localStorage.removeItem('refreshToken.v1'));
      await page.reload();
      await page.getByRole('heading', { name: 'Sign in again' }).waitFor();
    },
  },
];

export const authScenarios: Scenario[] = [
  ...signInScenarios.map((scenario) => ({ ...scenario, path: '/sign-in' })),
  {
    name: 'sign-in-to-export',
    run: async (page) => {
      await pressButton(page, 'Keychain');
      await pressButton(page, 'Export');
      await page.getByRole('heading', { name: 'Sign in to export' }).waitFor();
    },
  },
];
