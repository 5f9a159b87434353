import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { seedSignedInUser } from '../standIns/seedSignedInUser';
import { TEST_PASSWORD } from '../standIns/StubAuthClient';
import { putServerDesigns } from '../sync/numberedDesigns';
import { createTestServices } from './createTestServices';
import { advanceTime, enterText, pressControl } from './editorActions';

/** The services of a signed-in user whose account holds "Design 1" to "Design `designCount`". */
export async function createMakerServices(designCount = 0) {
  const services = createTestServices();
  const session = await seedSignedInUser(services);
  await putServerDesigns(services.fileStore, designCount, session);
  return { services, session };
}

/** Saves the design in the Editor, and goes to My Designs. */
export async function saveAndList(name: string) {
  await pressControl('button', 'Save');
  await enterText('Name', name);
  await pressControl('button', 'Save design');
  await pressControl('button', 'Back');
  await pressControl('tab', 'My Designs');
}

export async function chooseDesignAction(designName: string, actionLabel: string) {
  await pressControl('button', `More actions for ${designName}`);
  await pressControl('button', actionLabel);
}

export async function setOnline(services, isOnline: boolean) {
  act(() => services.networkStatus.setOnline(isOnline));
  await advanceTime();
}

/** Goes from a tab's "Sign in" button through the Sign-in screen. */
export async function signInAs(email: string) {
  await pressControl('button', 'Sign in');
  await enterText('Email', email);
  await enterText('Password', TEST_PASSWORD);
  await pressControl('button', 'Sign in');
}

/** Confirms the deletion from the Account screen. */
export async function deleteAccount() {
  await pressControl('button', 'Delete my account and data');
  await enterText('Type DELETE to confirm', 'DELETE');
  const sheet = within(screen.getByLabelText('Delete your account?'));
  fireEvent.press(sheet.getByRole('button', { name: /^(Delete my account|Finish deleting)/ }));
  await advanceTime();
}
