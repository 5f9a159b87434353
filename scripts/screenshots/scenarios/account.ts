import type { Page } from 'playwright-core';
import { FILE_FAULT_EMAILS } from '../../../dev/standIns/FaultInjectingFileStore';
import { TEST_EMAILS } from '../../../test/standIns/StubAuthClient';
import { pressButton } from '../../lib/browser/userActions';
import { createRecordsWithOnePending, signInWithLibrary } from '../sampleLibrary';
import type { Scenario } from '../scenario';

const DELETE_LABEL = 'Delete my account and data';

function defineScenario(name: string, email: string, run: (page: Page) => Promise<void>): Scenario {
  return {
    name,
    path: '/account',
    async run(page) {
      await signInWithLibrary(page, email, createRecordsWithOnePending);
      await run(page);
    },
  };
}

function waitUntilSynced(page: Page): Promise<void> {
  return page.getByText('all synced').waitFor();
}

async function confirmDeletion(page: Page): Promise<void> {
  await pressButton(page, DELETE_LABEL);
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
}

async function deleteAccount(page: Page): Promise<void> {
  await confirmDeletion(page);
  await page.getByRole('dialog').getByRole('button', { name: DELETE_LABEL }).click();
}

export const accountScenarios: Scenario[] = [
  { name: 'account-guest', path: '/account' },
  { ...defineScenario('account-signed-in', TEST_EMAILS.maker, waitUntilSynced), isMainScreen: true },
  defineScenario('account-sign-out-unsynced', FILE_FAULT_EMAILS.failing, (page) =>
    pressButton(page, 'Sign out'),
  ),
  defineScenario('account-confirm-deletion', TEST_EMAILS.maker, async (page) => {
    await waitUntilSynced(page);
    await confirmDeletion(page);
  }),
  defineScenario('account-deleting', FILE_FAULT_EMAILS.stalled, deleteAccount),
  defineScenario('account-deletion-failed', FILE_FAULT_EMAILS.failing, deleteAccount),
  defineScenario('account-deletion-unfinished', FILE_FAULT_EMAILS.failing, async (page) => {
    await deleteAccount(page);
    await page.getByRole('button', { name: 'Finish deleting' }).waitFor();
    await page.touchscreen.tap(10, 10);
  }),
  defineScenario('account-deleted', TEST_EMAILS.maker, async (page) => {
    await deleteAccount(page);
    await page.getByText('Your account has been deleted').waitFor();
  }),
];
