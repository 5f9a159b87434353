import type { Scenario } from '../scenario';

export const galleryScenarios: Scenario[] = [
  { name: 'gallery-all', isMainScreen: true },
  { name: 'gallery-filtered', run: (page) => page.getByRole('radio', { name: 'Keychains' }).click() },
  { name: 'gallery-no-match', run: (page) => page.getByRole('searchbox').fill('teapot') },
];
