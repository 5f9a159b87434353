import { TEMPLATES } from '@label-designer/generator/design/templates';
import { fireEvent, screen } from '@testing-library/react-native';
import { ManualNetworkStatus } from '../../dev/standIns/ManualNetworkStatus';
import { renderApp } from '../support/renderApp';

test('acceptance check 1: offline, the gallery shows all templates and "Braille" finds the Braille tag', async () => {
  const networkStatus = new ManualNetworkStatus();
  networkStatus.setOnline(false);
  await renderApp({ services: { networkStatus } });

  for (const { name } of TEMPLATES) expect(await screen.findByRole('button', { name })).toBeVisible();

  fireEvent.changeText(screen.getByLabelText('Search designs'), 'Braille');

  expect(screen.getByRole('button', { name: 'Braille tag' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Keychain' })).toBeNull();
});
