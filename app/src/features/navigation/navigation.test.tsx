import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderApp } from '../../../../test/support/renderApp';

test('an unknown link leads back to the Gallery', async () => {
  await renderApp({ initialUrl: '/no/such/screen' });
  fireEvent.press(await screen.findByRole('button', { name: 'Browse the Gallery' }));
  expect(await screen.findByRole('heading', { name: 'Gallery' })).toBeVisible();
});

test('after an error in the Editor, "Try again" opens the Gallery with the draft kept', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderApp();
  fireEvent.press(screen.getByRole('button', { name: 'Keychain' }));
  const textField = await screen.findByLabelText('Label text');

  // The Editor announces that seven lines are too many, and that call throws.
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockImplementationOnce(() => {
    throw new Error('Injected error');
  });
  fireEvent.changeText(textField, '1\n2\n3\n4\n5\n6\n7');
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  errorLog.mockRestore();

  expect(await screen.findByRole('button', { name: /^Continue your draft: 1 2 3 4 5 6 7,/ })).toBeVisible();
});
