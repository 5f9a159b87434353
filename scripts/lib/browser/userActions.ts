import type { Page } from 'playwright-core';
import { TEST_PASSWORD } from '../../../test/standIns/StubAuthClient';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function selectTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Submits the Sign-in screen, which must be open. */
export async function signIn(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await pressButton(page, 'Sign in');
}

interface TouchPoint {
  x: number;
  y: number;
}

const GESTURE_STEP_COUNT = 12;

/** Moves one finger for each point that `getPoints` returns, as its argument goes from 0 to 1. */
export async function dragFingers(page: Page, getPoints: (fraction: number) => TouchPoint[]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= GESTURE_STEP_COUNT; step++) {
    const touchPoints = getPoints(step / GESTURE_STEP_COUNT).map((point, id) => ({ ...point, id }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
