import { TEMPLATES } from '@label-designer/generator/design/templates';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/support/renderApp';
import { getTemplateThumbnail } from './templateThumbnails';

const queryButton = (name: string) => screen.queryByRole('button', { name });
const selectCategory = (name: string) => fireEvent.press(screen.getByRole('radio', { name }));
const searchFor = (query: string) => fireEvent.changeText(screen.getByLabelText('Search designs'), query);

test('every template has a thumbnail from `npm run render-assets`', () => {
  expect(TEMPLATES.filter(({ id }) => getTemplateThumbnail(id) === null)).toEqual([]);
});

test('a category shows only its templates', async () => {
  await renderApp();
  selectCategory('Bricks');
  expect(queryButton('Brick label')).toBeVisible();
  expect(queryButton('Keychain')).toBeNull();
});

test('a search with no match offers all designs', async () => {
  await renderApp();
  searchFor('teapot');
  fireEvent.press(queryButton('Show all designs'));
  expect(queryButton('Keychain')).toBeVisible();
});

test('a search that matches only in another category offers to widen it, and keeps the query', async () => {
  await renderApp();
  selectCategory('Bricks');
  searchFor('plant');
  fireEvent.press(queryButton('Search all categories'));
  expect(queryButton('Plant label')).toBeVisible();
  expect(queryButton('Brick label')).toBeNull();
});

test("a card opens the Editor with its template's text", async () => {
  await renderApp();
  fireEvent.press(queryButton('Plant label'));
  expect(await screen.findByDisplayValue('Basil')).toBeVisible();
});
