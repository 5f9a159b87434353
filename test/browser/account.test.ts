import type { Page } from 'playwright-core';
import { afterAll, expect, test } from 'vitest';
import { fillField, pressButton } from '../../scripts/lib/browser/userActions';
import { startTestServer } from '../server/startTestServer';
import { useBrowser } from './support/useBrowser';

const EMAIL = 'anna@example.com';
const FIRST_PASSWORD = 'first password';
const NEW_PASSWORD = 'second password';

const openApp = useBrowser();
const server = await startTestServer();
afterAll(() => server.close());

function waitForHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true }).waitFor();
}

async function submitCredentials(page: Page, password: string, buttonName: string) {
  await fillField(page, 'Email', EMAIL);
  await fillField(page, 'Password', password);
  await pressButton(page, buttonName);
}

async function signOutAndOpenSignIn(page: Page) {
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign in');
  await waitForHeading(page, 'Sign in');
}

test('a guest creates an account, exports, signs out, resets the password and signs in again', async () => {
  const page = await openApp({ serverUrl: server.url });
  await page.getByRole('button', { name: /^Keychain/ }).click();
  await page.getByLabel('Label text').fill('ANNA');
  await pressButton(page, 'Export');
  await pressButton(page, 'Create account');
  await waitForHeading(page, 'Create your account');
  await submitCredentials(page, FIRST_PASSWORD, 'Create account');
  await fillField(page, '6-digit code', await server.waitForCode(EMAIL));

  await page.getByRole('radio', { name: /^3MF/ }).click();
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Save to device')]);
  expect(download.suggestedFilename()).toBe('ANNA.3mf');

  await page.goto(new URL('/account', page.url()).href);
  await signOutAndOpenSignIn(page);
  await pressButton(page, 'Forgot password?');
  await waitForHeading(page, 'Reset your password');
  await fillField(page, 'Email', EMAIL);
  await pressButton(page, 'Send code');
  await fillField(page, '6-digit code', await server.waitForCode(EMAIL));
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save and sign in');

  await signOutAndOpenSignIn(page);
  await submitCredentials(page, FIRST_PASSWORD, 'Sign in');
  await page.getByRole('alert').filter({ hasText: 'Wrong email or password' }).waitFor();
  await submitCredentials(page, NEW_PASSWORD, 'Sign in');
  await waitForHeading(page, 'Account');

  expect(await page.getByText(EMAIL).isVisible()).toBe(true);
});
