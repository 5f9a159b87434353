import type { Page } from 'playwright-core';
import { THIRTY_NAMES } from '../../../test/generator/fixtures/firstNames';
import { TEST_EMAILS } from '../../../test/standIns/StubAuthClient';
import { pressButton, signIn } from '../../lib/browser/userActions';
import type { Scenario } from '../scenario';

const CLASS_LIST = [
  'Name tags for the autumn fair',
  'Name;Class;Qty',
  'Amelia;3B;2',
  'Ben;3B;1',
  'Chloé;4A;1',
  'Dev;4A;3',
  'Elif;3B;1',
].join('\n');

const FAULTY_LIST = ['Amelia', 'Maximiliane Alexandra Featherstonehaugh', 'Ben', 'amelia', 'Chloé'].join(
  '\n',
);

async function openBatch(page: Page, templateName: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${templateName}`) }).click();
  await page.getByRole('button', { name: /^Make many/ }).click();
}

async function enterList(page: Page, templateName: string, listText: string): Promise<void> {
  await openBatch(page, templateName);
  await page.getByLabel('Type or paste your list').fill(listText);
  await pressButton(page, 'Continue');
  await page.getByText(/mm letters/).waitFor();
}

async function openBeds(page: Page, templateName: string, listText: string): Promise<void> {
  await enterList(page, templateName, listText);
  await page.getByRole('button', { name: /^Arrange/ }).click();
  await page.getByLabel(/^A print bed with/).waitFor();
}

export const batchScenarios: Scenario[] = [
  { name: 'batch-empty', isMainScreen: true, run: (page) => openBatch(page, 'Keychain') },
  {
    name: 'batch-range',
    async run(page) {
      await openBatch(page, 'QR code stand');
      await page.getByRole('radio', { name: 'Numbered' }).click();
    },
  },
  {
    name: 'batch-file-refused',
    async run(page) {
      await openBatch(page, 'Plant label');
      const chooserEvent = page.waitForEvent('filechooser');
      await pressButton(page, 'Open a CSV or text file');
      await (
        await chooserEvent
      ).setFiles({ name: 'list.xlsx', mimeType: 'application/zip', buffer: Buffer.from('PK\0') });
      await page.getByText('Can’t use that file').waitFor();
    },
  },
  {
    name: 'batch-list',
    isMainScreen: true,
    run: (page) => enterList(page, 'Keychain', THIRTY_NAMES.join('\n')),
  },
  { name: 'batch-table', run: (page) => enterList(page, 'Name plate', CLASS_LIST) },
  {
    name: 'batch-qr-list',
    run: (page) => enterList(page, 'QR code stand', 'Menu, example.com/menu\nDrinks, example.com/drinks'),
  },
  {
    name: 'batch-columns',
    async run(page) {
      await enterList(page, 'Name plate', CLASS_LIST);
      await page.getByRole('button', { name: /^Columns/ }).click();
    },
  },
  { name: 'batch-errors', run: (page) => enterList(page, 'Name plate', FAULTY_LIST) },
  {
    name: 'batch-building',
    async run(page) {
      await enterList(
        page,
        'QR code stand',
        Array.from({ length: 1000 }, (_, index) => `${index},example.com/${index}`).join('\n'),
      );
      await page.getByRole('button', { name: /^Arrange/ }).click();
      await page.getByText(/^[1-9]\d% done/).waitFor();
    },
  },
  {
    name: 'batch-bed',
    isMainScreen: true,
    run: (page) => openBeds(page, 'Keychain', THIRTY_NAMES.slice(0, 24).join('\n')),
  },
  { name: 'batch-beds', run: (page) => openBeds(page, 'Plant label', 'Row 1 to 20') },
  {
    name: 'batch-export',
    async run(page) {
      await openBeds(page, 'Keychain', THIRTY_NAMES.join('\n'));
      await pressButton(page, 'Export');
      await signIn(page, TEST_EMAILS.maker);
      await page.getByRole('button', { name: 'Save to device' }).waitFor();
    },
  },
];
