import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, openEditor } from '../support/editorActions';

test('acceptance check 2: "ANNA" typed on a keychain shows in the preview within 1 s', async () => {
  const { surface } = await openEditor('Keychain');

  for (const text of ['A', 'AN', 'ANN', 'ANNA'])
    fireEvent.changeText(screen.getByLabelText('Label text'), text);
  await advanceTime(1000);

  const { params, pieces } = surface.getModel();
  expect(params.text).toBe('ANNA');
  expect(pieces[0].parts.find(({ name }) => name === 'text').mesh.indices.length).toBeGreaterThan(0);
});
