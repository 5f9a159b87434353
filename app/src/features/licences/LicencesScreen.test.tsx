import { FONT_FILES, LABEL_FONTS } from '@label-designer/generator/text/fontCatalog';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/support/renderApp';

async function renderLicencesScreen() {
  await renderApp({ initialUrl: '/licences' });
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

test('lists every bundled font with its licence', async () => {
  await renderLicencesScreen();

  expect(screen.getAllByRole('button', { name: /License/ })).toHaveLength(FONT_FILES.length);
});

test('draws the name of each label font in that font', async () => {
  await renderLicencesScreen();

  expect(screen.getAllByTestId('text-sample', { includeHiddenElements: true })).toHaveLength(
    LABEL_FONTS.length,
  );
});

test.each([
  [/^Lobster/, /Reserved Font Name "Lobster"/, 'PERMISSION & CONDITIONS'],
  [/^Roboto Slab/, /The Roboto Slab Project Authors/, 'END OF TERMS AND CONDITIONS'],
])('%s opens its copyright notice and licence terms', async (name, copyright, terms) => {
  await renderLicencesScreen();

  fireEvent.press(screen.getByRole('button', { name }));

  expect(await screen.findByText(copyright)).toBeOnTheScreen();
  expect(screen.getByText(terms)).toBeOnTheScreen();
});
