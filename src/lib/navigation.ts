import { router } from 'expo-router';

/** Back, or Home for a screen that was opened by a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function goHome(): void {
  router.dismissTo('/');
}
