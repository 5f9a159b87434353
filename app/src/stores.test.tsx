import deviceStorage from '../../test/fixtures/v1/deviceStorage.json';
import { createTestContext } from '../../test/support/createTestContext';
import { createTestServices } from '../../test/support/createTestServices';
import { createDesignRef } from './features/designs/design/revision';

/** The fixture is what the first release stores. Every later release must open it, so never regenerate it. */
async function openVersion1Storage() {
  const services = createTestServices();
  services.networkStatus.setOnline(false);
  for (const [key, value] of Object.entries(deviceStorage.keyValues))
    services.keyValueStore.setString(key, value);
  for (const [path, base64] of Object.entries(deviceStorage.base64Files)) {
    await services.blobStore.writeFile(path, Buffer.from(base64, 'base64'));
  }
  const { stores } = createTestContext(services);
  const { library } = stores.designs;
  const findDesign = (name) => library.getDesign(library.records.find((record) => record.name === name).id);
  return { services, stores, library, findDesign };
}

describe('version 1 device storage', () => {
  test('keeps the user signed in', async () => {
    const { stores } = await openVersion1Storage();
    expect(stores.session.user.email).toBe('maker@example.com');
  });

  test('keeps the printer', async () => {
    const { stores } = await openVersion1Storage();
    expect(stores.printer.printer).toMatchObject({ presetId: 'bambu-a1', nozzleMm: 0.6 });
  });

  test('keeps the drafts', async () => {
    const { stores } = await openVersion1Storage();
    const texts = stores.editor.drafts.visibleDrafts.map(({ content }) => content.params.text);
    expect(texts).toEqual(['Unsaved edit', 'Guest draft']);
  });

  test('keeps a draft linked to its saved design', async () => {
    const { stores, library } = await openVersion1Storage();
    const { ref } = stores.editor.drafts.visibleDrafts[0].savedDesign;
    expect(createDesignRef(library.getDesign(ref.id))).toEqual(ref);
  });

  test('keeps each design with its sync state', async () => {
    const { library } = await openVersion1Storage();
    const rows = library.records.map(({ id, name }) => [
      name,
      library.getDesign(id)?.params.text,
      library.getSyncState(id),
    ]);
    expect(rows).toEqual([
      ['From a later release', undefined, 'synced'],
      ['Never uploaded', 'Never uploaded', 'local'],
      ['Desk sign', 'Desk 5', 'local'],
      ['Desk sign (copy)', 'Desk 3', 'synced'],
      ['Class tags', 'Zoë', 'synced'],
    ]);
  });

  test('keeps the batch list of a design', async () => {
    const { findDesign } = await openVersion1Storage();
    expect(findDesign('Class tags').batchList.rows).toContainEqual(['O’Neil, Sam', '1']);
  });

  test('keeps a queued deletion', async () => {
    const { library } = await openVersion1Storage();
    expect(library.repository.listRecords()).toContainEqual(
      expect.objectContaining({ name: 'Old label', pendingOperation: 'delete' }),
    );
  });

  test('keeps a queued export with its data', async () => {
    const { library, findDesign } = await openVersion1Storage();
    const [job] = library.exports.listJobs(findDesign('Desk sign').id);
    expect([job.status, (await library.exports.readFile(job)).length]).toEqual(['waiting', 84]);
  });

  test('keeps an unfinished account deletion', async () => {
    const { services, stores } = await openVersion1Storage();
    await stores.session.signIn({
      ...services.authClient.createSession('other@example.com'),
      userId: 'another-user',
    });
    expect(stores.accountDeletion.isUnfinished).toBe(true);
  });
});
