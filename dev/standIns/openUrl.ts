import { OPEN_URL_EVENT } from './pageContract';

/** Opens `url` in a new tab, unless a listener cancels the event. expo-linking would navigate away from the app. */
export async function openUrl(url: string): Promise<void> {
  const isAllowed = window.dispatchEvent(new CustomEvent(OPEN_URL_EVENT, { detail: url, cancelable: true }));
  if (isAllowed) window.open(url, '_blank', 'noopener');
}
