import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

/** Long enough for the debounce, the build, the print check and a sheet's animation. */
const SETTLE_DURATION_MS = 1000;

export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

/** Replaces the text of the field named `label`, and leaves the field. */
export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'blur');
  await advanceTime();
}

/** Starts the app, opens a template from the Gallery, and waits for its print check. */
export async function openEditor(templateName, options?) {
  const app = await renderApp(options);
  await pressControl('button', templateName);
  await screen.findByRole('button', { name: 'Ready to print' }, { timeout: 60_000 });
  return app;
}
