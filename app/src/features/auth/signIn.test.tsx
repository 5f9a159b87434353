import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { seedSignedInUser } from '../../../../test/standIns/seedSignedInUser';
import { TEST_CODE, TEST_EMAILS, TEST_PASSWORD } from '../../../../test/standIns/StubAuthClient';
import { createTestServices } from '../../../../test/support/createTestServices';
import { enterText, openEditor } from '../../../../test/support/editorActions';
import { renderApp } from '../../../../test/support/renderApp';

const NEW_EMAIL = 'anna@example.com';

async function openSignIn() {
  const app = await renderApp();
  act(() => router.push('/sign-in'));
  await screen.findByRole('heading', { name: 'Sign in' });
  return app;
}

async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function submitCredentials(email: string, password: string, buttonName = 'Sign in') {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton(buttonName);
}

async function openCodeScreen() {
  const app = await openSignIn();
  await pressButton('Create account');
  await submitCredentials(NEW_EMAIL, TEST_PASSWORD, 'Create account');
  await screen.findByRole('heading', { name: 'Check your email' });
  return app;
}

async function openNewPasswordScreen() {
  const app = await openSignIn();
  await fillField('Email', TEST_EMAILS.maker);
  await pressButton('Forgot password?');
  await pressButton('Send code');
  await screen.findByRole('heading', { name: 'Set a new password' });
  return app;
}

describe('signing in', () => {
  test('closes Sign-in, with the email as a keyboard types it', async () => {
    const { stores } = await openSignIn();
    await submitCredentials('Maker@Example.com ', TEST_PASSWORD);

    expect(await screen.findByRole('heading', { name: 'Gallery' })).toBeVisible();
    expect(stores.session.user?.email).toBe(TEST_EMAILS.maker);
  });

  test.each([
    [TEST_EMAILS.maker, 'wrong horse', 'Wrong email or password'],
    [TEST_EMAILS.timeout, TEST_PASSWORD, "Can't reach sign-in, try again"],
    [TEST_EMAILS.offline, TEST_PASSWORD, "Can't reach sign-in, try again"],
    [TEST_EMAILS.unavailable, TEST_PASSWORD, "Can't reach sign-in, try again"],
    [TEST_EMAILS.rateLimited, TEST_PASSWORD, 'Try again in 15 minutes.'],
    ['maker', TEST_PASSWORD, 'Enter an email like name@example.com'],
    [TEST_EMAILS.maker, '', 'Enter your password'],
  ])('%s with %j shows "%s" and keeps the typed email', async (email, password, expectedMessage) => {
    await openSignIn();
    await submitCredentials(email, password);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
  });

  test('an error goes when its field is edited', async () => {
    await openSignIn();
    await submitCredentials(TEST_EMAILS.maker, 'wrong horse');
    await fillField('Password', 'w');

    expect(screen.queryByText('Wrong email or password')).toBeNull();
  });

  test('a pending request is not sent twice', async () => {
    const { services } = await openSignIn();
    const logInSpy = jest.spyOn(services.authClient, 'logIn');
    await submitCredentials(TEST_EMAILS.pending, TEST_PASSWORD);
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
    expect(logInSpy).toHaveBeenCalledTimes(1);
  });

  test('an unconfirmed account is sent a code, and the code screen opens', async () => {
    const { services } = await openSignIn();
    const signUpSpy = jest.spyOn(services.authClient, 'signUp');
    await submitCredentials(TEST_EMAILS.unconfirmed, TEST_PASSWORD);

    expect(await screen.findByRole('heading', { name: 'Check your email' })).toBeVisible();
    expect(signUpSpy).toHaveBeenCalledWith({ email: TEST_EMAILS.unconfirmed, password: TEST_PASSWORD });
  });

  test('the password is hidden until the user shows it', async () => {
    await openSignIn();
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('creating an account', () => {
  test('a short password is refused at its field', async () => {
    await openSignIn();
    await pressButton('Create account');
    await submitCredentials(NEW_EMAIL, 'short', 'Create account');

    expect(await screen.findByText('Use at least 8 characters')).toBeVisible();
  });

  test.each([TEST_CODE, ' 123 456\n'])(
    'the code %j signs in and closes every Sign-in screen',
    async (code) => {
      const { stores } = await openCodeScreen();
      await fillField('6-digit code', code);

      expect(await screen.findByRole('heading', { name: 'Gallery' })).toBeVisible();
      expect(stores.session.user?.email).toBe(NEW_EMAIL);
    },
  );

  test('a wrong code shows an error', async () => {
    await openCodeScreen();
    await fillField('6-digit code', '000000');

    expect(await screen.findByText('That code is wrong or has expired')).toBeVisible();
  });

  test('a code pasted after a wrong one replaces it', async () => {
    const { stores } = await openCodeScreen();
    await fillField('6-digit code', '000000');
    await fillField('6-digit code', `000000${TEST_CODE}`);

    await waitFor(() => expect(stores.session.user?.email).toBe(NEW_EMAIL));
  });

  test('a new code can be sent only after the countdown, which then restarts', async () => {
    const { services } = await openCodeScreen();
    const signUpSpy = jest.spyOn(services.authClient, 'signUp');
    await act(() => jest.advanceTimersByTimeAsync(18_000));
    expect(screen.getByText('Send a new code in 0:42')).toBeVisible();

    await act(() => jest.advanceTimersByTimeAsync(42_000));
    await pressButton('Send a new code');

    expect(signUpSpy).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Send a new code in 1:00')).toBeVisible();
  });

  test('a link to the code screen leads to Sign-in', async () => {
    await renderApp({ initialUrl: '/sign-in/code' });

    expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeVisible();
  });
});

describe('resetting the password', () => {
  async function submitNewPassword(code: string) {
    await fillField('6-digit code', code);
    await fillField('New password', 'a new password');
    await pressButton('Save and sign in');
  }

  test('stores the new password and signs in', async () => {
    const { stores, services } = await openNewPasswordScreen();
    await submitNewPassword(TEST_CODE);

    expect(stores.session.user?.email).toBe(TEST_EMAILS.maker);
    const credentials = { email: TEST_EMAILS.maker, password: 'a new password' };
    await expect(services.authClient.logIn(credentials)).resolves.toMatchObject({ email: TEST_EMAILS.maker });
  });

  test('a wrong code keeps the typed password', async () => {
    await openNewPasswordScreen();
    await submitNewPassword('000000');

    expect(await screen.findByText('That code is wrong or has expired')).toBeVisible();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new password');
  });
});

describe('the detour from the Editor', () => {
  async function editKeychain(services = createTestServices()) {
    const app = await openEditor('Keychain', { services });
    await enterText('Label text', 'ANNA');
    return app;
  }

  test('Save continues after Sign-in', async () => {
    await editKeychain();
    await pressButton('Save');
    await screen.findByRole('heading', { name: 'Sign in to save' });
    await submitCredentials(TEST_EMAILS.maker, TEST_PASSWORD);

    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  });

  test('after a timeout, the guest goes on editing', async () => {
    await editKeychain();
    await pressButton('Save');
    await submitCredentials(TEST_EMAILS.timeout, TEST_PASSWORD);
    await pressButton('Close');

    expect(await screen.findByLabelText('Label text')).toHaveDisplayValue('ANNA');
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('an expired session opens Sign-in, and the draft is there afterwards', async () => {
    const services = createTestServices();
    await seedSignedInUser(services);
    const { stores } = await editKeychain(services);
    services.authClient.revokeSessions();
    await act(() => stores.designs.library.sync.requestSync());

    await screen.findByRole('heading', { name: 'Sign in again' });
    await fillField('Password', TEST_PASSWORD);
    await pressButton('Sign in');

    expect(await screen.findByLabelText('Label text')).toHaveDisplayValue('ANNA');
  });
});
