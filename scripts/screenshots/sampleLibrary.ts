import {
  createConflictCopy,
  createDesign,
} from '@label-designer/app/src/features/designs/design/deriveDesign';
import type { Design } from '@label-designer/app/src/features/designs/design/design';
import {
  createPendingRecord,
  createUnreadableRecord,
  type DesignRecord,
} from '@label-designer/app/src/features/designs/storage/designRecord';
import { getTemplate } from '@label-designer/generator/design/templates';
import type { Page } from 'playwright-core';
import { signIn } from '../lib/browser/userActions';
import { StubAuthClient } from '../../test/standIns/StubAuthClient';

const HOUR_MS = 3_600_000;

const SAMPLES = [
  { name: 'Desk sign', templateId: 'nameplate', ageHours: 0 },
  { name: 'Anna’s keys', templateId: 'keychain', ageHours: 1.5 },
  { name: 'Basil for the kitchen window', templateId: 'plant-label', ageHours: 26 },
  { name: 'Café Wi-Fi', templateId: 'wifi-stand', ageHours: 75 },
  { name: 'Kitchen door', templateId: 'braille-door-sign', ageHours: 150 },
  { name: 'Milo', templateId: 'pet-tag', ageHours: 320 },
  { name: 'Brick shelf', templateId: 'brick-label', ageHours: 900 },
];

/** Returns the records to store on the device, given the sample designs, newest first. */
export type RecordFactory = (designs: Design[]) => DesignRecord[];

function createAcknowledgedRecord(design: Design): DesignRecord {
  return { ...createPendingRecord(design), pendingOperation: null, baseEtag: 'sample' };
}

export const createNoRecords: RecordFactory = () => [];

export const createRecordsWithOnePending: RecordFactory = ([newest, ...others]) => [
  createPendingRecord(newest),
  ...others.map(createAcknowledgedRecord),
];

export const createRecordsWithConflictCopy: RecordFactory = (designs) =>
  [...designs, createConflictCopy(designs[1], 'edited')].map(createAcknowledgedRecord);

export const createRecordsWithUnreadable: RecordFactory = (designs) => [
  ...designs.map(createAcknowledgedRecord),
  createUnreadableRecord('corrupt', '{'),
  { ...createUnreadableRecord('newer', '{"schemaVersion":1000}'), name: 'Garden sign' },
];

/** Stores sample designs for `email` on the device, then signs in from the current screen. */
export async function signInWithLibrary(
  page: Page,
  email: string,
  createRecords: RecordFactory,
): Promise<void> {
  const { userId } = new StubAuthClient().createSession(email);
  const designs = SAMPLES.map(({ name, templateId, ageHours }) =>
    createDesign(
      { templateId, params: getTemplate(templateId).defaults, batchList: null },
      {
        id: templateId,
        ownerId: userId,
        name,
        createdAt: new Date(Date.now() - ageHours * HOUR_MS).toISOString(),
      },
    ),
  );
  const entries = createRecords(designs).map((record) => [
    `users/${userId}/designs/${record.id}`,
    JSON.stringify(record),
  ]);
  await page.evaluate((items) => items.forEach(([key, value]) => localStorage.setItem(key, value)), entries);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await signIn(page, email);
}
