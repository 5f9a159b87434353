import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { seedSignedInUser } from '../standIns/seedSignedInUser';
import { TEST_PASSWORD } from '../standIns/StubAuthClient';
import { putServerDesigns } from '../sync/numberedDesigns';
import { createTestServices } from './createTestServices';
import { advanceTime, enterText, press } from './editorActions';

/** The services of a signed-in user whose account holds "Design 1" to "Design `designCount`". */
export async function createMakerServices(designCount = 0) {
  const services = createTestServices();
  const session = await seedSignedInUser(services);
  await putServerDesigns(services.fileStore, designCount, session);
  return { services, session };
}

/** Saves the design in the Editor, and goes to My Designs. */
export async function saveAndList(name: string) {
  await press('button', 'Save');
  await enterText('Name', name);
  await press('button', 'Save design');
  await press('button', 'Back');
  await press('tab', 'My Designs');
}

export async function chooseDesignAction(designName: string, actionLabel: string) {
  await press('button', `More actions for ${designName}`);
  await press('button', actionLabel);
}

export async function setOnline(services, isOnline: boolean) {
  act(() => services.networkStatus.setOnline(isOnline));
  await advanceTime();
}

/** Goes from a tab's "Sign in" button through the Sign-in screen. */
export async function signInAs(email: string) {
  await press('button', 'Sign in');
  await enterText('Email', email);
  await enterText('Password', TEST_PASSWORD);
  await press('button', 'Sign in');
}

/** Confirms the deletion from the Account screen. */
export async function deleteAccount() {
  await press('button', 'Delete my account and data');
  await enterText('Type DELETE to confirm', 'DELETE');
  const sheet = within(screen.getByLabelText('Delete your account?'));
  fireEvent.press(sheet.getByRole('button', { name: /^(Delete my account|Finish deleting)/ }));
  await advanceTime();
}
