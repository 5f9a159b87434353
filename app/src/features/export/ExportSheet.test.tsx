import { act, fireEvent, screen } from '@testing-library/react-native';
import { InMemoryFileDelivery } from '../../../../dev/standIns/InMemoryFileDelivery';
import { readArchiveTexts } from '../../../../test/generator/exportModel';
import { createMakerServices, setOnline } from '../../../../test/support/designActions';
import { advanceTime, enterText, openEditor, pressControl } from '../../../../test/support/editorActions';
import { exportFile, openExportSheet } from '../../../../test/support/exportActions';
import { PrinterStore } from '../printer/PrinterStore';
import { formatFileSize } from './formatQuantities';

async function openMakerEditor(templateName = 'Name plate', serviceOverrides = {}) {
  const { services, session } = await createMakerServices();
  const app = await openEditor(templateName, { services: { ...services, ...serviceOverrides } });
  const listUploads = () => services.fileStore.listFiles(session.idToken, `users/${session.userId}/exports/`);
  return { ...app, listUploads, deliveries: app.services.fileDelivery.deliveries };
}

async function openSheet(templateName?, serviceOverrides?) {
  const app = await openMakerEditor(templateName, serviceOverrides);
  await openExportSheet();
  return app;
}

async function openSheetOfSavedDesign() {
  const app = await openMakerEditor();
  await pressControl('button', 'Save');
  await enterText('Name', 'Desk sign');
  await pressControl('button', 'Save design');
  await openExportSheet();
  return app;
}

describe('a design that is not saved', () => {
  test('is shared as a 3MF with a thumbnail, named after its text', async () => {
    const { deliveries } = await openSheet();

    await exportFile();

    expect(deliveries).toMatchObject([{ target: 'share', file: { name: 'Desk-4.3mf' } }]);
    expect(Object.keys(readArchiveTexts(deliveries[0].file.bytes))).toContain('Metadata/thumbnail.png');
    expect(screen.getByText('Desk-4.3mf is ready')).toBeOnTheScreen();
  });

  test('is not uploaded', async () => {
    const { listUploads } = await openSheet();

    await exportFile();

    expect(await listUploads()).toEqual([]);
  });

  test('shows the triangle count and the size of the STL file that it writes', async () => {
    const { deliveries } = await openSheet();
    await pressControl('radio', /^STL/);

    await exportFile();

    const { bytes } = deliveries[0].file;
    const triangleCount = new DataView(bytes.buffer).getUint32(80, true);
    expect(screen.getByText(triangleCount.toLocaleString('en-GB'))).toBeOnTheScreen();
    expect(screen.getByText(formatFileSize(bytes.length))).toBeOnTheScreen();
  });

  test('includes a keystroke that the preview has not shown yet', async () => {
    const { deliveries } = await openMakerEditor();
    fireEvent.changeText(screen.getByLabelText('Label text'), 'Ben');

    await openExportSheet();
    await exportFile();

    expect(deliveries[0].file.name).toBe('Ben.3mf');
  });

  test('is blocked, with the cause, if that keystroke made it invalid', async () => {
    await openMakerEditor();
    fireEvent.changeText(screen.getByLabelText('Label text'), 'W'.repeat(120));
    fireEvent.press(screen.getByRole('button', { name: 'Export' }));
    await advanceTime();

    expect(await screen.findByRole('alert', { name: /exported yet/ })).toHaveTextContent(/Text too long/);
    expect(screen.getByRole('button', { name: 'Save to device / Share' })).toBeDisabled();
  });

  test('goes to the save picker where the platform has one', async () => {
    const { deliveries } = await openSheet('Name plate', {
      fileDelivery: new InMemoryFileDelivery(['share', 'save']),
    });

    await exportFile('Save to a folder');

    expect(deliveries).toMatchObject([{ target: 'save' }]);
  });
});

describe('the options', () => {
  test('the slicer is remembered after a restart', async () => {
    const { services } = await openSheet();

    await pressControl('radio', 'PrusaSlicer 2');

    expect(new PrinterStore(services.keyValueStore).printer.slicer).toBe('prusaSlicer2');
  });

  test('STL in inches warns that slicers read millimetres', async () => {
    await openSheet();

    await pressControl('radio', /^STL/);
    await pressControl('radio', 'inch');

    expect(screen.getByText('Slicers read STL as millimetres')).toBeOnTheScreen();
    expect(screen.getByText(/scale it to 2540%/)).toBeOnTheScreen();
  });

  test('STL warns that an inlay will not show', async () => {
    await openSheet('Brick label');

    await pressControl('radio', /^STL/);

    expect(screen.getByText('The text will not show in STL')).toBeOnTheScreen();
  });

  test('the advice follows the printer, and says when the file carries the change', async () => {
    const { stores } = await openSheet();
    expect(screen.getByText(/change filament at layer 16 \(3\.2\smm\)\.$/)).toBeOnTheScreen();

    act(() => stores.printer.update({ slicer: 'prusaSlicer2', isMultiColor: false, layerHeightMm: 0.12 }));

    expect(screen.getByText(/layer 26 \(3\.12\smm\)\. The change is already in the file/)).toBeOnTheScreen();
  });
});

describe('a saved design', () => {
  test('is named after the design and uploaded', async () => {
    const { deliveries, listUploads } = await openSheetOfSavedDesign();

    await exportFile();

    expect(await screen.findByText('A copy is stored with this design.')).toBeOnTheScreen();
    expect(deliveries[0].file.name).toBe('Desk-sign.3mf');
    expect(await listUploads()).toMatchObject([{ sizeBytes: deliveries[0].file.bytes.length }]);
  });

  test('is delivered offline, and uploaded when the network returns', async () => {
    const { services, deliveries, listUploads } = await openSheetOfSavedDesign();
    await setOnline(services, false);

    await exportFile();
    expect(deliveries).toHaveLength(1);
    expect(screen.getByText('A copy will upload when you’re back online.')).toBeOnTheScreen();

    await setOnline(services, true);
    expect(await listUploads()).toHaveLength(1);
  });

  test('shares an earlier export again', async () => {
    const { deliveries } = await openSheetOfSavedDesign();
    await exportFile();
    await pressControl('button', 'Close');
    await openExportSheet();

    await pressControl('button', 'Share Desk-sign.3mf again');

    expect(deliveries).toHaveLength(2);
    expect(deliveries[1]).toEqual(deliveries[0]);
  });

  test('says so if an earlier export is gone from the account', async () => {
    const { services } = await openSheetOfSavedDesign();
    await exportFile();
    jest.spyOn(services.fileStore, 'getFile').mockResolvedValue(null);

    await pressControl('button', 'Share Desk-sign.3mf again');

    expect(screen.getByText('This file is no longer in your account')).toBeOnTheScreen();
  });
});

describe('the one-nozzle preview', () => {
  test('shows the model in the colours of the filament change', async () => {
    await openSheet();

    await pressControl('button', 'One-nozzle preview');

    expect(screen.getByLabelText('The model in the colours that one nozzle prints')).toBeOnTheScreen();
  });

  test('gives way to the formats when the sheet is opened again', async () => {
    await openSheet();
    await pressControl('button', 'One-nozzle preview');
    await pressControl('button', 'Close');

    await openExportSheet();

    expect(screen.getByRole('radio', { name: /^STL/ })).toBeOnTheScreen();
  });
});
