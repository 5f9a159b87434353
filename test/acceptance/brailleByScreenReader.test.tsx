import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { TEST_EMAILS, TEST_PASSWORD } from '../standIns/StubAuthClient';
import { enterText, openEditor, pressControl } from '../support/editorActions';
import { exportFile } from '../support/exportActions';

// Every element is found by its role or its accessible name, as VoiceOver and TalkBack find it.
test('a screen reader alone can make, check and export a Braille tag', async () => {
  const { services } = await openEditor('Braille tag');

  await enterText('Label text', 'Tea ☕');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expect.stringContaining('☕'));
  await pressControl('button', /^Remove/);
  await enterText('Label text', 'Tea 2');

  expect(screen.getByRole('img', { name: 'Braille, 7 cells: ⠠⠞⠑⠁⠀⠼⠃' })).toBeVisible();
  expect(screen.getByRole('img', { name: /Tea 2/ })).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Ready to print');

  await pressControl('button', 'Export');
  await enterText('Email', TEST_EMAILS.maker);
  await enterText('Password', TEST_PASSWORD);
  await pressControl('button', 'Sign in');
  await pressControl('radio', /^STL/);
  await exportFile();

  expect(screen.getByRole('status', { name: /Tea-2\.stl/ })).toBeVisible();
  expect(services.fileDelivery.deliveries.map(({ file }) => file.name)).toEqual(['Tea-2.stl']);
});
