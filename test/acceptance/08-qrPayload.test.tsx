import { screen } from '@testing-library/react-native';
import { enterText, openEditor } from '../support/editorActions';

test('acceptance check 8: clearing the QR payload disables Export with "Payload required"', async () => {
  await openEditor('QR code stand');
  expect(screen.getByRole('button', { name: 'Export' })).toBeEnabled();

  await enterText('Web address', '');

  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  expect(screen.getByText('Payload required')).toBeVisible();
});
