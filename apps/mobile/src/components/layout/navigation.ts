import { router, type Href } from 'expo-router';

/** Opens a route given as text, such as a deadline's link. A double tap opens it once. */
export const open = (link: string) => router.navigate(link as Href);

/** After a reload or a deep link there is nothing to go back to, so `fallback` opens instead. */
export function goBack(fallback = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallback as Href);
}

export const replaceWith = (link: string) => router.replace(link as Href);
