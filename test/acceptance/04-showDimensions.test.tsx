import { screen } from '@testing-library/react-native';
import { enterText, openEditor, pressControl } from '../support/editorActions';

test('acceptance check 4: Show Dimensions reads 80 × 25 × 4.2 mm for a 3 mm plate with 1.2 mm relief', async () => {
  await openEditor('Name plate');
  await pressControl('button', 'Spacing, depth and position');
  await enterText('Relief in mm', '1.2');
  await pressControl('button', /^Shape/);
  await enterText('Width in mm', '80');
  await enterText('Height in mm', '25');
  await enterText('Thickness in mm', '3');
  expect(screen.queryByText('80 × 25 × 4.2 mm')).toBeNull();

  await pressControl('switch', 'Show Dimensions');

  expect(screen.getByText('80 × 25 × 4.2 mm')).toBeVisible();
});
