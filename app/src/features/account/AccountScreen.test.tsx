import { ApiError } from '@label-designer/api/errors';
import { act, screen } from '@testing-library/react-native';
import { TEST_EMAILS } from '../../../../test/standIns/StubAuthClient';
import {
  createMakerServices,
  deleteAccount,
  setOnline,
  signInAs,
} from '../../../../test/support/designActions';
import { advanceTime, enterText, pressControl } from '../../../../test/support/editorActions';
import { renderApp } from '../../../../test/support/renderApp';

const TIMEOUT = new ApiError('timeout', 'No response');

async function openAccount() {
  const maker = await createMakerServices(2);
  const { stores } = await renderApp({ initialUrl: '/account', services: maker.services });
  await advanceTime();
  return { ...maker, stores };
}

async function restartApp(services) {
  screen.unmount();
  await renderApp({ initialUrl: '/account', services });
  await advanceTime();
}

describe('Sign out', () => {
  async function requestSignOutWithUnsyncedSave() {
    const app = await openAccount();
    await setOnline(app.services, false);
    act(() => void app.stores.designs.library.duplicateDesign('design-1'));
    await pressControl('button', 'Sign out');
    return app;
  }

  test('is immediate when everything has synced', async () => {
    await openAccount();
    await pressControl('button', 'Sign out');
    expect(screen.getByText('You’re not signed in')).toBeVisible();
  });

  test('warns of an unsynced save', async () => {
    await requestSignOutWithUnsyncedSave();
    expect(screen.getByText('1 change not synced yet')).toBeVisible();
  });

  test('keeps an unsynced save for the user’s return', async () => {
    const { services, session } = await requestSignOutWithUnsyncedSave();
    await pressControl('button', 'Sign out anyway');
    await setOnline(services, true);
    await signInAs(session.email);
    expect(await screen.findByText('3 designs · all synced')).toBeVisible();
  });
});

describe('account deletion', () => {
  test('needs the word DELETE', async () => {
    await openAccount();
    await pressControl('button', 'Delete my account and data');
    await enterText('Type DELETE to confirm', 'DELET');
    expect(screen.getByRole('button', { name: 'Delete my account and data', disabled: true })).toBeVisible();
  });

  test('removes the files, then the account, then the cached exports', async () => {
    const { services } = await openAccount();
    const spies = [
      jest.spyOn(services.fileStore, 'deleteFiles'),
      jest.spyOn(services.authClient, 'deleteAccount'),
      jest.spyOn(services.fileDelivery, 'clearCache'),
    ];
    await deleteAccount();
    const [filesOrder, accountOrder, cacheOrder] = spies.map(({ mock }) => mock.invocationCallOrder[0]);
    expect([filesOrder < accountOrder, accountOrder < cacheOrder]).toEqual([true, true]);
  });

  test('leaves nothing on the device but another account’s data', async () => {
    const { services, stores } = await openAccount();
    services.keyValueStore.setString('users/second/designs/unsynced', '{}');
    act(() => {
      stores.designs.library.duplicateDesign('design-1');
      stores.printer.update({ nozzleMm: 0.6 });
      stores.editor.openTemplate('keychain');
      stores.editor.document.update({ text: 'Draft' });
    });
    await advanceTime();
    await deleteAccount();
    expect(services.keyValueStore.listKeys()).toEqual(['users/second/designs/unsynced']);
    expect(services.blobStore.listPaths()).toEqual([]);
    expect(await services.tokenStore.getRefreshToken()).toBeNull();
  });

  test('is not reported to the next user', async () => {
    await openAccount();
    await deleteAccount();
    await signInAs(TEST_EMAILS.second);
    await pressControl('button', 'Sign out');
    expect(screen.queryByText('Your account has been deleted')).toBeNull();
  });

  test('that failed is not reported to the next user', async () => {
    const { services, stores } = await openAccount();
    jest.spyOn(services.fileStore, 'deleteFiles').mockRejectedValueOnce(TIMEOUT);
    await deleteAccount();
    await act(() => stores.session.signOut());
    await signInAs(TEST_EMAILS.second);
    await pressControl('button', 'Delete my account and data');
    expect(screen.queryByText('Deletion didn’t finish')).toBeNull();
  });

  test('can be finished after a failure and a restart', async () => {
    const { services } = await openAccount();
    jest.spyOn(services.fileStore, 'deleteFiles').mockRejectedValueOnce(TIMEOUT);
    await deleteAccount();
    await restartApp(services);
    expect(screen.getByText('Deletion didn’t finish')).toBeVisible();

    await deleteAccount();
    expect(screen.getByText('Your account has been deleted')).toBeVisible();
  });

  test('can be abandoned after a failure, and sync resumes', async () => {
    const { services, stores } = await openAccount();
    jest.spyOn(services.fileStore, 'deleteFiles').mockRejectedValueOnce(TIMEOUT);
    await deleteAccount();
    act(() => void stores.designs.library.duplicateDesign('design-1'));
    await pressControl('button', 'Keep my account');
    expect(await screen.findByText('3 designs · all synced')).toBeVisible();
  });

  test('finishes at the next start if the server’s response was lost', async () => {
    const { services } = await openAccount();
    const deleteOnServer = services.authClient.deleteAccount.bind(services.authClient);
    jest.spyOn(services.authClient, 'deleteAccount').mockImplementationOnce(async (idToken) => {
      await deleteOnServer(idToken);
      throw TIMEOUT;
    });
    await deleteAccount();
    await restartApp(services);
    expect(screen.getByText('Your account has been deleted')).toBeVisible();
    expect(services.keyValueStore.listKeys()).toEqual([]);
  });

  test('does not claim success if the session ends before the account is deleted', async () => {
    const { services, stores } = await openAccount();
    jest
      .spyOn(services.fileStore, 'deleteFiles')
      .mockImplementationOnce(async () => services.authClient.revokeSessions());
    await deleteAccount();
    expect(stores.accountDeletion.outcome).toBe('unconfirmed');
  });
});
