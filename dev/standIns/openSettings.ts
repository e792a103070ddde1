import { dialogs } from './dialogs';

export async function openSettings(): Promise<void> {
  const message = "In this preview, change Camera or Location in the browser's site settings.";
  await dialogs.showDialog({ title: 'Settings', message, buttons: [], cancelLabel: 'OK' });
}
