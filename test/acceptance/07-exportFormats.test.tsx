import { screen } from '@testing-library/react-native';
import { readArchiveTexts } from '../generator/exportModel';
import { createMakerServices } from '../support/designActions';
import { openEditor, pressControl } from '../support/editorActions';
import { exportFile, openExportSheet } from '../support/exportActions';

test('check 7, export formats: 3MF has 3 objects with 3 colours, and STL says "colours not included"', async () => {
  const { services } = await createMakerServices();
  const { stores } = await openEditor('Keychain', { services });
  const designColors = Object.values(stores.editor.document.params.colors);
  expect(new Set(designColors).size).toBe(3);
  await openExportSheet();

  await pressControl('radio', /^3MF/);
  await exportFile();

  const modelXml = readArchiveTexts(services.fileDelivery.deliveries[0].file.bytes)['3D/3dmodel.model'];
  const palette = Array.from(modelXml.matchAll(/<m:color color="([^"]+)"/g), (match) => match[1]);
  const objectColors = Array.from(
    modelXml.matchAll(/<object [^>]*pindex="(\d+)"/g),
    (match) => palette[match[1]],
  );
  expect(modelXml.match(/<mesh>/g)).toHaveLength(3);
  expect(objectColors).toEqual(designColors);

  await pressControl('radio', /^STL/);
  await exportFile();

  expect(screen.getByRole('radio', { name: /colours not included/, checked: true })).toBeOnTheScreen();
  expect(services.fileDelivery.deliveries[1].file.extension).toBe('stl');
});
