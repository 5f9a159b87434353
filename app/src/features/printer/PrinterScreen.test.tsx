import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/support/renderApp';

function renderPrinterScreen() {
  return renderApp({ initialUrl: '/printer' });
}

async function choosePreset(name) {
  fireEvent.press(screen.getByRole('button', { name: /(Choose your|Change) printer/ }));
  fireEvent.press(await screen.findByRole('radio', { name }));
}

function typeLength(label, text) {
  const field = screen.getByLabelText(`${label} in mm`);
  fireEvent.changeText(field, text);
  fireEvent(field, 'blur');
}

test('a guest chooses a preset and sees its bed', async () => {
  await renderPrinterScreen();

  await choosePreset(/^MK4/);

  expect(screen.getByText('Prusa MK4 / MK4S')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bed depth in mm')).toHaveDisplayValue('210');
});

test('a layer height with a decimal comma is stored', async () => {
  const { stores } = await renderPrinterScreen();

  typeLength('Layer height', '0,12');

  expect(stores.printer.printer.layerHeightMm).toBe(0.12);
});

test('a bed size out of range shows an error and changes nothing', async () => {
  const { stores } = await renderPrinterScreen();

  typeLength('Bed width', '25');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter 50 to 1000 mm/);
  expect(stores.printer.printer.bedWidthMm).toBe(256);
});

test('choosing a preset clears that error', async () => {
  await renderPrinterScreen();
  typeLength('Bed width', '25');

  await choosePreset(/^A1 mini/);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('the colour switch is stored', async () => {
  const { stores } = await renderPrinterScreen();

  fireEvent.press(screen.getByRole('switch', { name: 'Prints in several colours' }));

  expect(stores.printer.printer.isMultiColor).toBe(false);
});

test('a failed save is shown until a retry succeeds', async () => {
  const { services } = await renderPrinterScreen();
  jest.spyOn(services.keyValueStore, 'setString').mockImplementationOnce(() => {
    throw new Error('Disk full');
  });

  fireEvent.press(screen.getByRole('radio', { name: '0.6' }));
  expect(screen.getByText('These settings weren’t saved')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.queryByText('These settings weren’t saved')).toBeNull();
});
