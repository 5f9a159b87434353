import { act, fireEvent, screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { InMemoryFilePicker } from '../../../../dev/standIns/InMemoryFilePicker';
import { seedSignedInUser } from '../../../../test/standIns/seedSignedInUser';
import { createTestServices } from '../../../../test/support/createTestServices';
import { advanceTime, enterText, pressControl } from '../../../../test/support/editorActions';
import { renderApp } from '../../../../test/support/renderApp';

const BUILD_WAIT = { timeout: 60_000 };
const LONG_NAME = 'W'.repeat(40);

async function openBatch(services?, templateName = /^Name plate/) {
  const app = await renderApp({ services });
  await pressControl('button', templateName);
  await pressControl('button', /^Make many/);
  return app;
}

async function enterList(listText, services?) {
  const app = await openBatch(services);
  await enterText('Type or paste your list', listText);
  await pressControl('button', 'Continue');
  await screen.findByText(/mm letters/, {}, BUILD_WAIT);
  return app;
}

async function openFile(content) {
  const filePicker = new InMemoryFilePicker();
  filePicker.fileBytes = Buffer.from(content, 'latin1');
  await openBatch({ filePicker });
  await pressControl('button', 'Open a CSV or text file');
}

async function arrangeLabels() {
  await pressControl('button', /^Arrange/);
  await screen.findByLabelText(/^A print bed with/, {}, BUILD_WAIT);
}

function readFirstLines() {
  return screen.getAllByLabelText(/^Row \d+, Line 1$/).map((input) => input.props.value);
}

describe('the source of a list', () => {
  test('a numbered range gives a row for each number', async () => {
    await openBatch();
    await pressControl('radio', 'Numbered');
    await enterText('To', '3');
    await pressControl('button', 'Continue');
    expect(readFirstLines()).toEqual(['Table 1', 'Table 2', 'Table 3']);
  });

  test('a numbered range on a QR design gives each label its own code', async () => {
    await openBatch(undefined, /^QR code stand/);
    await pressControl('radio', 'Numbered');
    await enterText('Link before the number', 'table-');
    await pressControl('button', 'Continue');
    expect(screen.getByLabelText('Row 2, QR code')).toHaveDisplayValue('table-2');
  });

  test('a file from Excel gives its rows and quantities', async () => {
    await openFile('Name;Qty\r\nZoë;2\r\n007;3\r\n');
    expect(readFirstLines()).toEqual(['Zoë', '007']);
    expect(screen.getByText('5 labels')).toBeOnTheScreen();
  });

  test('a workbook gets a message that says what to do', async () => {
    await openFile('PK\x03\x04\0');
    expect(screen.getByText(/Save it as CSV/)).toBeOnTheScreen();
  });

  test('a list over the limit is refused and stays in the field', async () => {
    await openBatch();
    await enterText('Type or paste your list', 'Ada\n'.repeat(1001));
    await pressControl('button', 'Continue');
    expect(screen.getByText(/up to 1,000 labels/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Type or paste your list').props.value).toHaveLength(4004);
  });

  test('typed text is still there after a visit to the Editor', async () => {
    await openBatch();
    await enterText('Type or paste your list', 'Ada');
    await pressControl('button', 'Back');
    await pressControl('button', /^Make many/);
    expect(screen.getByLabelText('Type or paste your list')).toHaveDisplayValue('Ada');
  });
});

describe('the rows', () => {
  test('a row that does not fit shows its error and blocks the batch', async () => {
    await enterList(`Ada\n${LONG_NAME}`);
    expect(screen.getByText('Text too long for this size')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Fix 1 row to continue' })).toBeDisabled();
  });

  test('a row stays under the error filter once it is corrected in place', async () => {
    await enterList(`Ada\n${LONG_NAME}`);
    await pressControl('radio', '1 to fix');
    await enterText('Row 2, Line 1', 'Wren');
    expect(await screen.findByRole('button', { name: 'Arrange 2 labels' }, BUILD_WAIT)).toBeEnabled();
    expect(readFirstLines()).toEqual(['Wren']);
  });

  test('every row stays in view during an edit after a fix has emptied the error filter', async () => {
    await enterList('Ada\nMaximiliane Alexandra Featherstonehaugh');
    await pressControl('radio', '1 to fix');
    await pressControl('button', 'Wrap the text to fit');
    await screen.findByRole('button', { name: 'Arrange 2 labels' }, BUILD_WAIT);
    await enterText('Row 1, Line 1', 'Bo');
    expect(readFirstLines()).toHaveLength(2);
  });

  test('a duplicate is pointed out and still counted', async () => {
    await enterList('Ada\nBo\nada');
    expect(screen.getByText('Same as row 1')).toBeOnTheScreen();
    expect(screen.getByText('3 labels')).toBeOnTheScreen();
  });

  test('duplicates are removed on request', async () => {
    await enterList('Ada\nBo\nada');
    await pressControl('radio', '1 duplicate');
    await pressControl('button', 'Remove duplicates');
    expect(readFirstLines()).toEqual(['Ada', 'Bo']);
  });

  test('Undo puts a removed row back', async () => {
    await enterList('Ada\nBo\nCleo');
    await pressControl('button', 'Remove row 2');
    await pressControl('button', 'Undo');
    expect(readFirstLines()).toEqual(['Ada', 'Bo', 'Cleo']);
  });

  test('a header becomes a label when the user says that it is none', async () => {
    await enterList('Name\nAda');
    await pressControl('button', /^Columns/);
    await pressControl('switch', 'The first row is a header');
    await pressControl('button', 'Done');
    expect(readFirstLines()).toEqual(['Name', 'Ada']);
  });

  test('a column can be mapped to the quantity', async () => {
    await enterList('Ada,4');
    await pressControl('button', /^Columns/);
    fireEvent.press(screen.getAllByRole('radio', { name: 'Quantity' })[1]);
    await pressControl('button', 'Done');
    expect(screen.getByText('4 labels')).toBeOnTheScreen();
  });

  test('the list is restored with the draft after a restart', async () => {
    const { services } = await enterList('Ada\nBo');
    screen.unmount();
    await renderApp({ services, initialUrl: '/editor' });
    await pressControl('button', /^Make many/);
    expect(readFirstLines()).toEqual(['Ada', 'Bo']);
  });
});

describe('the beds', () => {
  const SMALL_BED = { bedWidthMm: 100, bedDepthMm: 100, isMultiColor: false };

  test('each bed shows its own labels in the preview', async () => {
    const { stores } = await enterList('Ada\nBo\nCleo\nDara');
    act(() => stores.printer.update(SMALL_BED));
    await arrangeLabels();
    await pressControl('button', 'Next bed');
    expect(await screen.findByLabelText('A print bed with 1 label, Dara', {}, BUILD_WAIT)).toBeOnTheScreen();
  });

  test('Cancel returns to the list while the labels are built', async () => {
    await enterList('Ada\nBo');
    fireEvent.press(screen.getByRole('button', { name: /^Arrange/ }));
    expect(screen.getByRole('progressbar', { name: 'Building your labels' })).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    await advanceTime();
    expect(screen).toHavePathname('/batch');
  });

  test('Export sends a guest to Sign-in', async () => {
    await enterList('Ada');
    await arrangeLabels();
    await pressControl('button', 'Export');
    expect(screen).toHavePathname('/sign-in');
  });

  test('a signed-in user gets a ZIP with a file for each bed', async () => {
    const services = createTestServices();
    await seedSignedInUser(services);
    const { stores } = await enterList('Ada\nBo\nCleo\nDara', services);
    act(() => stores.printer.update(SMALL_BED));
    await arrangeLabels();

    await pressControl('button', 'Export');
    await pressControl('button', 'Save to device / Share');
    await screen.findByText(/is ready/, {}, BUILD_WAIT);

    const [{ file }] = services.fileDelivery.deliveries;
    expect(Object.keys(unzipSync(file.bytes))).toEqual(['Bed-1-Name-plate.3mf', 'Bed-2-Name-plate.3mf']);
  });
});
