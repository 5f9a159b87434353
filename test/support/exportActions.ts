import { screen } from '@testing-library/react-native';
import { pressControl } from './editorActions';

/** Writing a file takes many slices of fake time. */
const EXPORT_TIMEOUT = { timeout: 60_000 };
const SHARE_BUTTON_NAME = 'Save to device / Share';

/** Opens the Export sheet from the Editor of a signed-in user, and waits until the model is checked. */
export async function openExportSheet() {
  await pressControl('button', 'Export');
  await screen.findByRole('button', { name: SHARE_BUTTON_NAME }, EXPORT_TIMEOUT);
}

/** Presses a delivery button, and waits until the sheet is idle again. */
export async function exportFile(buttonName = SHARE_BUTTON_NAME) {
  await pressControl('button', buttonName);
  await screen.findByRole('button', { name: SHARE_BUTTON_NAME }, EXPORT_TIMEOUT);
}
