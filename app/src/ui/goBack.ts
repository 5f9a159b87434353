import { router } from 'expo-router';

/** Returns to the previous screen, or to the Gallery if a link opened the current screen directly. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
