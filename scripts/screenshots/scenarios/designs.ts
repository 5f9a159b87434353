import type { Page } from 'playwright-core';
import { FILE_FAULT_EMAILS } from '../../../dev/standIns/FaultInjectingFileStore';
import { TEST_EMAILS } from '../../../test/standIns/StubAuthClient';
import { dragFingers, pressButton } from '../../lib/browser/userActions';
import {
  createNoRecords,
  createRecordsWithConflictCopy,
  createRecordsWithOnePending,
  createRecordsWithUnreadable,
  type RecordFactory,
  signInWithLibrary,
} from '../sampleLibrary';
import type { Scenario } from '../scenario';

interface DesignsScenario extends Omit<Scenario, 'path'> {
  email?: string;
  createRecords?: RecordFactory;
}

function defineScenario({
  email = TEST_EMAILS.maker,
  createRecords = createRecordsWithOnePending,
  run,
  ...scenario
}: DesignsScenario): Scenario {
  return {
    ...scenario,
    path: '/designs',
    async run(page) {
      await signInWithLibrary(page, email, createRecords);
      if (createRecords !== createNoRecords) await waitForThumbnails(page);
      if (email === TEST_EMAILS.maker) await page.getByText('Syncing').first().waitFor({ state: 'hidden' });
      await run?.(page);
    },
  };
}

/** They are rendered in the order of the rows. */
function waitForThumbnails(page: Page): Promise<void> {
  return page
    .getByRole('button', { name: /^Brick shelf,/ })
    .locator('img')
    .first()
    .waitFor({ state: 'attached' });
}

async function swipeRow(page: Page): Promise<void> {
  const box = await page.getByRole('button', { name: /^Anna’s keys,/ }).boundingBox();
  if (!box) throw new Error('The row to swipe is not visible');
  await dragFingers(page, (fraction) => [
    { x: box.x + box.width * (1 - fraction), y: box.y + box.height / 2 },
  ]);
}

async function chooseAction(page: Page, label: string): Promise<void> {
  await pressButton(page, 'More actions for Anna’s keys');
  await pressButton(page, label);
}

export const designsScenarios: Scenario[] = [
  { name: 'designs-guest', path: '/designs' },
  ...(
    [
      { name: 'designs-first-load', email: FILE_FAULT_EMAILS.stalled, createRecords: createNoRecords },
      { name: 'designs-load-failed', email: FILE_FAULT_EMAILS.failing, createRecords: createNoRecords },
      { name: 'designs-empty', createRecords: createNoRecords },
      { name: 'designs-list', isMainScreen: true },
      { name: 'designs-no-match', run: (page) => page.getByLabel('Search my designs').fill('garage') },
      { name: 'designs-syncing', email: FILE_FAULT_EMAILS.stalled },
      { name: 'designs-failed', email: FILE_FAULT_EMAILS.failing, isMainScreen: true },
      {
        name: 'designs-offline-pending',
        async run(page) {
          await page.context().setOffline(true);
          await chooseAction(page, 'Duplicate');
        },
      },
      { name: 'designs-swiped', run: swipeRow },
      { name: 'designs-menu', run: (page) => pressButton(page, 'More actions for Anna’s keys') },
      { name: 'designs-rename', run: (page) => chooseAction(page, 'Rename') },
      { name: 'designs-confirm-delete', run: (page) => chooseAction(page, 'Delete') },
      { name: 'designs-conflict-copy', createRecords: createRecordsWithConflictCopy },
      { name: 'designs-unreadable', createRecords: createRecordsWithUnreadable },
      {
        name: 'designs-unreadable-menu',
        createRecords: createRecordsWithUnreadable,
        run: (page) => pressButton(page, /^Garden sign,/),
      },
    ] satisfies DesignsScenario[]
  ).map(defineScenario),
];
