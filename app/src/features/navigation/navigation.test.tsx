import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/support/renderApp';

test('an unknown link leads back to the Gallery', async () => {
  await renderApp({ initialUrl: '/no/such/screen' });
  fireEvent.press(await screen.findByRole('button', { name: 'Browse the Gallery' }));
  expect(await screen.findByRole('heading', { name: 'Gallery' })).toBeVisible();
});

test('after a rendering error, "Try again" restores the app with the draft kept', async () => {
  const { stores } = await renderApp();
  fireEvent.press(screen.getByRole('button', { name: 'Keychain' }));
  fireEvent.changeText(await screen.findByLabelText('Label text'), 'Zoe');

  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const brokenGetter = jest.spyOn(stores.editor.document, 'name', 'get').mockImplementation(() => {
    throw new Error('Injected rendering error');
  });
  await act(async () => stores.editor.document.update({ text: 'Zoe B' }));
  expect(await screen.findByText('Something went wrong')).toBeVisible();
  brokenGetter.mockRestore();
  errorLog.mockRestore();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByRole('button', { name: 'Continue draft: Zoe B' })).toBeVisible();
});
