import { router } from 'expo-router';

/** Goes back, or to Recipes when a link opened the screen with nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
