export { ErrorScreen as ErrorBoundary } from '../features/navigation/ErrorScreen';
export { RootLayout as default } from '../features/navigation/RootLayout';

/** Puts the tabs under a screen that a link opens, so that Back leads to the Gallery. */
export const unstable_settings = { anchor: '(tabs)' };
