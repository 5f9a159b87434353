import { screen } from '@testing-library/react-native';
import { TEST_EMAILS, TEST_PASSWORD } from '../standIns/StubAuthClient';
import { enterText, openEditor, pressControl } from '../support/editorActions';

test('acceptance check 6: a guest who taps Export signs in, and returns to the Editor with the same text', async () => {
  await openEditor('Keychain');
  await enterText('Label text', 'ANNA');

  await pressControl('button', 'Export');
  expect(screen.getByRole('heading', { name: 'Sign in to export' })).toBeVisible();

  await enterText('Email', TEST_EMAILS.maker);
  await enterText('Password', TEST_PASSWORD);
  await pressControl('button', 'Sign in');

  expect(await screen.findByRole('radio', { name: /^3MF/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Label text', { includeHiddenElements: true })).toHaveDisplayValue('ANNA');
  expect(screen.queryByRole('heading', { name: 'Sign in to export' })).toBeNull();
});
