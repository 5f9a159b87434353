import { screen } from '@testing-library/react-native';
import { seedSignedInUser } from '../../../../../test/standIns/seedSignedInUser';
import { TEST_EMAILS, TEST_PASSWORD } from '../../../../../test/standIns/StubAuthClient';
import { createTestServices } from '../../../../../test/support/createTestServices';
import { enterText, openEditor, pressControl } from '../../../../../test/support/editorActions';

async function openNameSheet() {
  const services = createTestServices();
  await seedSignedInUser(services);
  const app = await openEditor('Name plate', { services });
  await pressControl('button', 'Save');
  return app;
}

it('takes a guest through Sign-in, then suggests the typed text as the name', async () => {
  await openEditor('Keychain');
  await enterText('Label text', 'Grandad');

  await pressControl('button', 'Save');
  await enterText('Email', TEST_EMAILS.maker);
  await enterText('Password', TEST_PASSWORD);
  await pressControl('button', 'Sign in');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Grandad');
});

it('shows the name and whether the latest edit is saved', async () => {
  await openNameSheet();
  await enterText('Name', 'Desk sign');
  await pressControl('button', 'Save design');
  expect(screen.getByRole('heading', { name: 'Desk sign' })).toBeVisible();

  await enterText('Label text', 'Desk 9');
  expect(screen.getByText('Unsaved changes')).toBeVisible();
  await pressControl('button', 'Save');
  expect(screen.getByText('Saved')).toBeVisible();
});

it('refuses a blank name', async () => {
  const { stores } = await openNameSheet();
  await enterText('Name', '  ');
  await pressControl('button', 'Save design');
  expect(screen.getByRole('alert')).toBeVisible();
  expect(stores.designs.library.records).toEqual([]);
});

it('reports a failed write, and keeps the typed name', async () => {
  const { services } = await openNameSheet();
  jest.spyOn(services.keyValueStore, 'setString').mockImplementation(() => {
    throw new Error('The disk is full');
  });
  await enterText('Name', 'Desk sign');

  await pressControl('button', 'Save design');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save on this device/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Desk sign');
});
