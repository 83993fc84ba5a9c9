import { router } from 'expo-router';

/** A screen that a link opened has no history, and then Home is the way back. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
