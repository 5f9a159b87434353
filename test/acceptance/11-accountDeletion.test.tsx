import { screen } from '@testing-library/react-native';
import { createMakerServices, deleteAccount, signInAs } from '../support/designActions';
import { renderApp } from '../support/renderApp';

test('acceptance check 11: deleting an account with 2 designs signs out, and its credentials then fail', async () => {
  const { services, session } = await createMakerServices(2);
  await renderApp({ initialUrl: '/account', services });
  await screen.findByText('2 designs · all synced');

  await deleteAccount();
  expect(screen.getByText('You’re not signed in')).toBeVisible();

  await signInAs(session.email);
  expect(screen.getByText('Wrong email or password')).toBeVisible();
});
