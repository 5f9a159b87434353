import { screen } from '@testing-library/react-native';
import { chooseDesignAction, createMakerServices, saveAndList } from '../support/designActions';
import { openEditor, pressControl } from '../support/editorActions';

test('acceptance check 9: a design saved as "Desk sign" is listed, and deleting it leaves the empty state', async () => {
  await openEditor('Name plate', await createMakerServices());

  await saveAndList('Desk sign');
  expect(screen.getByRole('button', { name: /^Desk sign,/ })).toBeVisible();

  await chooseDesignAction('Desk sign', 'Delete');
  await pressControl('button', 'Delete design');
  expect(screen.getByText('No saved designs yet')).toBeVisible();
});
