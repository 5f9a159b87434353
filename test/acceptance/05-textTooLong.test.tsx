import { LIMITS, MAX_CHARACTER_COUNT } from '@label-designer/generator/design/limits';
import { screen } from '@testing-library/react-native';
import { enterText, openEditor, pressControl } from '../support/editorActions';

test('acceptance check 5: 120 characters on the smallest plant label are too long, and the model stays', async () => {
  const { surface } = await openEditor('Plant label');
  await enterText('Label text', 'I');
  await pressControl('button', /^Shape/);
  await enterText('Width in mm', String(LIMITS.widthMm.min));
  await enterText('Height in mm', String(LIMITS.heightMm.min));
  await pressControl('button', /^Text/);
  const validModel = surface.getModel();
  expect(validModel.params).toMatchObject({ widthMm: 10, heightMm: 10, autoFit: true });

  await enterText('Label text', 'a'.repeat(MAX_CHARACTER_COUNT));

  expect(screen.getByText('Text too long for this size')).toBeVisible();
  expect(surface.getModel()).toBe(validModel);
});
