import { screen } from '@testing-library/react-native';
import { createMakerServices, saveAndList, setOnline } from '../support/designActions';
import { openEditor } from '../support/editorActions';

test('acceptance check 10: a design saved offline is pending, and synced once online', async () => {
  const { services } = await openEditor('Name plate', await createMakerServices());
  await setOnline(services, false);

  await saveAndList('Desk sign');
  expect(screen.getByText('Pending')).toBeVisible();

  await setOnline(services, true);
  expect(await screen.findByText('Synced')).toBeVisible();
});
