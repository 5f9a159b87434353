import { ApiError } from '@label-designer/api/errors';
import { getDesignKey } from '@label-designer/api/fileKeys';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { TEST_EMAILS } from '../../../../test/standIns/StubAuthClient';
import {
  chooseDesignAction,
  createMakerServices,
  setOnline,
  signInAs,
} from '../../../../test/support/designActions';
import { advanceTime, enterText, pressControl } from '../../../../test/support/editorActions';
import { renderApp } from '../../../../test/support/renderApp';
import { PIXEL_PNG } from '../../../../test/sync/createTestLibrary';
import { createNumberedDesigns, putServerDesigns } from '../../../../test/sync/numberedDesigns';
import { createPendingRecord } from './storage/designRecord';
import { DesignRepository } from './storage/DesignRepository';

async function openMyDesigns(designCount, prepare?) {
  const maker = await createMakerServices(designCount);
  await prepare?.(maker);
  const { stores } = await renderApp({ initialUrl: '/designs', services: maker.services });
  await advanceTime();
  return { ...maker, stores };
}

function listRowNames() {
  return screen
    .queryAllByLabelText(/^More actions for/)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel)
    .map((label) => label.replace('More actions for ', ''));
}

function putServerBody({ services, session }, designId, body) {
  const key = getDesignKey(session.userId, designId);
  return services.fileStore.putFile(session.idToken, key, new TextEncoder().encode(body));
}

function rejectRequests(services, methodName) {
  return jest.spyOn(services.fileStore, methodName).mockRejectedValue(new ApiError('unavailable', 'Down'));
}

test('a guest is asked to sign in', async () => {
  await renderApp({ initialUrl: '/designs' });
  await signInAs(TEST_EMAILS.maker);
  expect(screen.getByText('No saved designs yet')).toBeVisible();
});

test('the first load does not claim that the list is empty', async () => {
  await openMyDesigns(1, ({ services }) =>
    jest.spyOn(services.fileStore, 'listFiles').mockReturnValue(new Promise(() => {})),
  );
  expect(screen.getByLabelText('Loading your designs')).toBeVisible();
});

test('a failed first load can be tried again', async () => {
  const { services } = await openMyDesigns(1, ({ services }) => void rejectRequests(services, 'listFiles'));
  services.fileStore.listFiles.mockRestore();
  await pressControl('button', 'Try again');
  expect(listRowNames()).toEqual(['Design 1']);
});

test('the list opens from the device, newest first, while offline', async () => {
  const { services } = await openMyDesigns(2);
  screen.unmount();
  services.networkStatus.setOnline(false);
  await renderApp({ initialUrl: '/designs', services });
  expect(listRowNames()).toEqual(['Design 2', 'Design 1']);
});

test('only the first rows of 2,000 are mounted', async () => {
  const { services, session } = await createMakerServices();
  services.networkStatus.setOnline(false);
  // Keeps the visible rows from rendering their thumbnails, which is slow under Jest.
  jest.spyOn(services.blobStore, 'readFile').mockResolvedValue(PIXEL_PNG);
  const repository = new DesignRepository(services.keyValueStore, session.userId);
  for (const design of createNumberedDesigns(2000, session.userId))
    repository.writeRecord(createPendingRecord(design));

  const { stores } = await renderApp({ initialUrl: '/designs', services });

  expect(stores.designs.library.records).toHaveLength(2000);
  expect(listRowNames().length).toBeLessThan(30);
});

test('search narrows the list', async () => {
  await openMyDesigns(3);
  await enterText('Search my designs', 'design 2');
  expect(listRowNames()).toEqual(['Design 2']);
});

test('tapping a design opens it in the Editor', async () => {
  await openMyDesigns(1);
  await pressControl('button', /^Design 1,/);
  expect(await screen.findByLabelText('Label text')).toHaveDisplayValue('Desk 1');
});

test('Rename changes the name', async () => {
  await openMyDesigns(1);
  await chooseDesignAction('Design 1', 'Rename');
  await enterText('Name', 'Front door');
  await pressControl('button', 'Save name');
  expect(listRowNames()).toEqual(['Front door']);
});

test('Rename refuses an empty name', async () => {
  await openMyDesigns(1);
  await chooseDesignAction('Design 1', 'Rename');
  await enterText('Name', ' ');
  await pressControl('button', 'Save name');
  expect(screen.getByText('Give your design a name')).toBeVisible();
});

test('a screen reader can duplicate a design from its row', async () => {
  await openMyDesigns(1);
  const row = screen.getByRole('button', { name: /^Design 1,/ });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'duplicate' } });
  await advanceTime();
  expect(listRowNames()).toEqual(['Design 1 (copy)', 'Design 1']);
});

test('the swipe action Delete asks first', async () => {
  await openMyDesigns(1);
  fireEvent.press(screen.getByText('Delete', { includeHiddenElements: true }));
  await pressControl('button', 'Keep it');
  expect(listRowNames()).toEqual(['Design 1']);
});

test('Retry syncs a design that failed', async () => {
  const { services } = await openMyDesigns(1);
  const putFile = rejectRequests(services, 'putFile');
  await chooseDesignAction('Design 1', 'Duplicate');
  putFile.mockRestore();
  await pressControl('button', 'Retry syncing Design 1 (copy)');
  expect(screen.getByRole('button', { name: /^Design 1 \(copy\),.*Synced$/ })).toBeVisible();
});

test('pulling down syncs', async () => {
  const { services, session } = await openMyDesigns(1);
  await putServerDesigns(services.fileStore, 2, session);
  act(() => screen.getByTestId('design-list').props.refreshControl.props.onRefresh());
  await advanceTime();
  expect(listRowNames()).toEqual(['Design 2', 'Design 1']);
});

test('returning to the foreground syncs', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const { services, session } = await openMyDesigns(1);
  await putServerDesigns(services.fileStore, 2, session);
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => subscriptions.forEach(([, listener]) => listener('active')));
  await advanceTime();
  expect(listRowNames()).toEqual(['Design 2', 'Design 1']);
});

test('a conflict is explained', async () => {
  const maker = await openMyDesigns(1);
  const design = maker.stores.designs.library.getDesign('design-1');
  await setOnline(maker.services, false);
  act(() => void maker.stores.designs.library.renameDesign(design.id, 'Here'));
  await putServerBody(maker, design.id, JSON.stringify({ ...design, name: 'Elsewhere' }));
  await setOnline(maker.services, true);
  expect(screen.getByText(/The other is kept as “Elsewhere \(copy\)”/)).toBeVisible();
});

test('a design from a later release is listed with what to do', async () => {
  await openMyDesigns(1, (maker) =>
    putServerBody(maker, 'newer', '{"schemaVersion":1000,"name":"Hologram"}'),
  );
  expect(screen.getByRole('button', { name: 'Hologram, Update the app to open it' })).toBeVisible();
});

test('a second account sees none of the first one’s designs', async () => {
  const { stores } = await openMyDesigns(1);
  await act(() => stores.session.signOut());
  await signInAs(TEST_EMAILS.second);
  expect(screen.getByText('No saved designs yet')).toBeVisible();
});
